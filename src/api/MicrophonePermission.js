/** The permission to record. */
export class MicrophonePermission {
  constructor({permissions, Linking, platform}) {
    this.permissions = permissions;
    this.Linking = Linking;
    this.platform = platform;
  }

  /** Resolves to whether it is granted. The system asks only while undecided. */
  async request() {
    const {PERMISSIONS, RESULTS, request} = this.permissions;
    const permission =
      this.platform === 'ios'
        ? PERMISSIONS.IOS.MICROPHONE
        : PERMISSIONS.ANDROID.RECORD_AUDIO;
    return (await request(permission)) === RESULTS.GRANTED;
  }

  openSettings() {
    return this.Linking.openSettings();
  }
}
