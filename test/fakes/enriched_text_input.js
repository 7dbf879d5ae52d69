import {fireEvent, screen} from '@testing-library/react-native';
import {useEffect, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import {NativeView} from './enriched/native_view';

const TEST_ID = 'enriched-text-input';

/** Returns the NativeView of each mounted input, from top to bottom. */
export function getNativeViews() {
  return screen.queryAllByTestId(TEST_ID).map(({props}) => props.nativeView);
}

function deliverEvent(view, propName, nativeEvent) {
  if (propName.startsWith('onTouch')) {
    // A touch bubbles to the views around the input.
    const element = screen
      .queryAllByTestId(TEST_ID, {includeHiddenElements: true})
      .find(({props}) => props.nativeView === view);
    fireEvent(element, propName, {nativeEvent});
  } else {
    view.props[propName]?.({nativeEvent});
  }
}

/**
 * A fake EnrichedTextInput with the HTML, offsets and event order of `platform`.
 * Commands and events cross between the threads on a timer, in order.
 */
export function createFakeEnrichedTextInput({platform, AppState}) {
  const pausedCommands = [];
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      pausedCommands.splice(0).forEach(command => setTimeout(command, 0));
    }
  });

  const host = {
    platform,
    focusedView: null,
    emit(view, propName, nativeEvent) {
      setTimeout(
        () => view.isMounted && deliverEvent(view, propName, nativeEvent),
        0,
      );
    },
  };

  /** Android runs no view command while the app is in the background. */
  function dispatch(command) {
    setTimeout(() => {
      if (platform === 'android' && AppState.currentState !== 'active') {
        pausedCommands.push(command);
      } else {
        command();
      }
    }, 0);
  }

  /** Android drops an answer that a later one follows within the frame. */
  function requestHtml(view) {
    return new Promise((resolve, reject) =>
      dispatch(() => {
        const {html} = view;
        view.htmlRequestCount += 1;
        const requestNumber = view.htmlRequestCount;
        setTimeout(() => {
          if (!view.isMounted) {
            reject(new Error('Component unmounted'));
          } else if (
            platform === 'ios' ||
            requestNumber === view.htmlRequestCount
          ) {
            resolve(html);
          }
        }, 0);
      }),
    );
  }

  function createHandle(view) {
    const {storage} = view;
    const edit = applyEdit => dispatch(() => view.change(applyEdit));
    const toggleType = type => () =>
      edit(() => storage.toggleParagraphType(type));
    return {
      focus: () => dispatch(() => view.focus()),
      blur: () => dispatch(() => view.blur()),
      setValue: html => dispatch(() => view.setValue(html)),
      setSelection: (start, end) => edit(() => storage.select(start, end)),
      toggleBold: () => edit(() => storage.toggleInlineStyle('b')),
      toggleItalic: () => edit(() => storage.toggleInlineStyle('i')),
      toggleH1: toggleType('h1'),
      toggleH2: toggleType('h2'),
      toggleCheckboxList: toggleType('checkboxList'),
      toggleUnorderedList: toggleType('unorderedList'),
      toggleBlockQuote: toggleType('blockQuote'),
      getHTML: () => requestHtml(view),
    };
  }

  return function FakeEnrichedTextInput({ref, ...props}) {
    const [view] = useState(() => new NativeView(host));
    view.props = props;
    view.renderCount += 1;
    useImperativeHandle(ref, () => createHandle(view));
    useEffect(() => {
      view.isMounted = true;
      return () => {
        view.isMounted = false;
        view.blur();
      };
    }, [view]);
    useEffect(
      () => view.setValue(props.defaultValue),
      [view, props.defaultValue],
    );
    return <View testID={TEST_ID} nativeView={view} />;
  };
}
