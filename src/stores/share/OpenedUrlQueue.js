import {action, makeObservable, observableRef} from 'mobx';

/** The files that other apps have opened in Riffleaf, in order of arrival. */
export class OpenedUrlQueue {
  urls = [];
  isStarted = false;

  constructor({incomingFiles}) {
    this.incomingFiles = incomingFiles;
    makeObservable(this, {
      urls: observableRef,
      isStarted: observableRef,
      add: action,
      remove: action,
      markStarted: action,
    });
    incomingFiles.onOpenUrl(url => this.add(url));
  }

  /** The URL to import now, or null. None is given out before `start`. */
  get nextUrl() {
    return (this.isStarted && this.urls[0]) || null;
  }

  async start() {
    const launchUrl = await this.incomingFiles.getLaunchUrl();
    if (launchUrl) {
      this.add(launchUrl);
    }
    this.markStarted();
  }

  // A launch can report its URL both as the initial one and as an event.
  add(url) {
    if (!this.urls.includes(url)) {
      this.urls = [...this.urls, url];
    }
  }

  remove(url) {
    this.urls = this.urls.filter(each => each !== url);
  }

  markStarted() {
    this.isStarted = true;
  }
}
