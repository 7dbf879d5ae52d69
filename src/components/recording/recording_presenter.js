export function RecordingPresenter() {
  return null;
}
