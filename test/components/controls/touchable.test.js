import {fireEvent, render, screen} from '@testing-library/react-native';
import {Touchable} from '../../../src/components/controls/touchable';

it.each(['longPress', 'accessibilityAction'])(
  'runs longPressAction on %s',
  eventName => {
    const onPress = jest.fn();
    render(
      <Touchable label="Loop" longPressAction={{label: 'Edit', onPress}} />,
    );

    fireEvent(screen.getByLabelText('Loop'), eventName);

    expect(onPress).toHaveBeenCalledTimes(1);
  },
);
