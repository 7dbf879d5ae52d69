const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]\S*$/i;
const BARE_URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,:;!?')\]])/i;

/** Returns whether `url` is an http or https URL, the only kind that opens. */
export function isWebUrl(url) {
  return WEB_URL_PATTERN.test(url);
}

/** Percent-encodes the characters that would end an HTML attribute or a link. */
export function encodeUrlDelimiters(url) {
  return url.replace(/["<>\s]/g, encodeURIComponent);
}

/** Returns `runs` with every URL in unlinked text as a link run of its own. */
export function linkBareUrls(runs) {
  return runs.flatMap(run =>
    run.url
      ? run
      : run.text
          .split(BARE_URL_PATTERN)
          .map(text => ({...run, text, url: isWebUrl(text) ? text : null}))
          .filter(({text}) => text !== ''),
  );
}
