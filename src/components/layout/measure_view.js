/** Resolves to {top, height} of `view` in the window. Stays pending if `view` is null. */
export function measureView(view) {
  return new Promise(resolve =>
    view?.measureInWindow((x, top, width, height) => resolve({top, height})),
  );
}
