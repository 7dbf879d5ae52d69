/**
 * Mounts the sections within one screen of the visible part of a scroll view.
 * It mounts one per frame, the nearest first, so that scrolling stays smooth.
 */
export class SectionMounter {
  top = 0;
  height = 0;
  /** The layout of each unmounted section, by its BlockInput. */
  layouts = new Map();
  isScheduled = false;

  setViewport({top = this.top, height = this.height}) {
    this.top = top;
    this.height = height;
    this.scheduleMount();
  }

  setLayout(input, layout) {
    this.layouts.set(input, layout);
    this.scheduleMount();
  }

  scheduleMount() {
    if (!this.isScheduled && this.layouts.size > 0) {
      this.isScheduled = true;
      requestAnimationFrame(() => {
        this.isScheduled = false;
        this.mountNearest();
      });
    }
  }

  mountNearest() {
    let nearestInput = null;
    let nearestDistance = Infinity;
    for (const [input, {y, height}] of this.layouts) {
      const distanceBelow = y - (this.top + this.height);
      const distanceAbove = this.top - (y + height);
      const distance = Math.max(distanceBelow, distanceAbove, 0);
      if (distance < nearestDistance) {
        nearestInput = input;
        nearestDistance = distance;
      }
    }
    if (nearestDistance <= this.height) {
      this.layouts.delete(nearestInput);
      nearestInput.requestView();
      this.scheduleMount();
    }
  }
}
