export function ImportPresenter() {
  return null;
}
