/** Native alerts as promises. */
export class Dialogs {
  constructor({Alert}) {
    this.Alert = Alert;
  }

  /**
   * Resolves to the `value` of the chosen entry of `choices`, or to null on
   * cancel. Android shows three buttons at most, so pass one or two choices.
   */
  choose({title, message, choices, cancelLabel = 'Cancel'}) {
    return new Promise(resolve => {
      const cancel = () => resolve(null);
      const buttons = choices.map(({label, value, isDestructive}) => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      this.Alert.alert(
        title,
        message,
        [{text: cancelLabel, style: 'cancel', onPress: cancel}, ...buttons],
        {cancelable: true, onDismiss: cancel},
      );
    });
  }

  async confirm({confirmLabel, isDestructive, ...options}) {
    const choices = [{label: confirmLabel, value: true, isDestructive}];
    return (await this.choose({...options, choices})) === true;
  }

  async showAlert({title, message}) {
    await this.choose({title, message, choices: [], cancelLabel: 'OK'});
  }
}
