import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {Button} from '../../components/controls/button';
import {EmptyState} from '../../components/layout/empty_state';
import {Screen} from '../../components/layout/screen';

/** Catches a render error, calls `onError`, and offers to remount `children`. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Riffleaf couldn’t show this screen. What you wrote has been kept.">
          <Button
            label="Back to notes"
            variant="primary"
            onPress={() => this.setState({hasError: false})}
          />
        </EmptyState>
      </Screen>
    );
  }
}
