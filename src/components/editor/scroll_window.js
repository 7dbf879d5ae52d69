import {Emitter} from '../../utils/emitter';

/** The visible part of a scroll view. Listeners run when it moves. */
export class ScrollWindow extends Emitter {
  top = 0;
  height = 0;

  update({top = this.top, height = this.height}) {
    this.top = top;
    this.height = height;
    this.emit();
  }

  /** Returns whether `layout` is visible or within one screen of it. */
  isNear(layout) {
    return (
      layout !== null &&
      layout.y < this.top + 2 * this.height &&
      layout.y + layout.height > this.top - this.height
    );
  }
}
