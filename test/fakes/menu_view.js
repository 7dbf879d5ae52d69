import {useState} from 'react';
import {Pressable, Text, View} from 'react-native';

/** A fake MenuView. Pressing its child renders the actions as menu items. */
export function FakeMenuView({
  actions,
  shouldOpenOnLongPress,
  onPressAction,
  children,
}) {
  const [visibleActions, setVisibleActions] = useState([]);
  const openMenu = () => setVisibleActions(actions);

  function selectAction(action) {
    setVisibleActions(action.subactions ?? []);
    if (!action.subactions) {
      onPressAction({nativeEvent: {event: action.id}});
    }
  }

  return (
    <View>
      <Pressable
        accessible={false}
        onPress={shouldOpenOnLongPress ? undefined : openMenu}
        onLongPress={shouldOpenOnLongPress ? openMenu : undefined}>
        {children}
      </Pressable>
      {visibleActions.map(action => (
        <Pressable
          key={action.id}
          role="menuitem"
          disabled={action.attributes.disabled}
          onPress={() => selectAction(action)}>
          <Text>{action.title}</Text>
        </Pressable>
      ))}
    </View>
  );
}
