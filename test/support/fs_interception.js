/** Returns an array that collects the first argument of each later `operation`. */
export function recordPaths(device, operation) {
  const paths = [];
  device.fs.intercept = (name, path) => {
    if (name === operation) {
      paths.push(path);
    }
  };
  return paths;
}

/** Makes `operation` fail for the paths that end in `pathSuffix`. */
export function failOperation(device, operation, pathSuffix = '') {
  device.fs.intercept = (name, path) => {
    if (name === operation && path.endsWith(pathSuffix)) {
      throw new Error(`injected failure of ${name} at path ${path}`);
    }
  };
}

/**
 * Holds the first `operation` of `fs`. Resolves, once it has been reached, to
 * the function that lets it continue.
 */
export function holdOperation(fs, operation) {
  return new Promise(resolve => {
    fs.intercept = name => {
      if (name === operation) {
        fs.intercept = null;
        return new Promise(release => resolve(release));
      }
    };
  });
}
