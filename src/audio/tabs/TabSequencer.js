import {COLUMNS_PER_BAR, countUsedColumns} from '../../formats/tabs/tab';
import {getColumnNotes, getColumnSeconds} from './tab_notes';

const START_DELAY_SECONDS = 0.08;

/**
 * Schedules the columns of `draft` on the audio clock, so that a busy
 * JavaScript thread cannot shift a note. It reads `draft` as it goes, and so
 * follows edits made during playback.
 */
export class TabSequencer {
  /** The scheduled columns that have not ended, as {columnIndex, endTime}. */
  scheduledColumns = [];

  constructor({draft, synthesizer, startIndex = 0}) {
    this.draft = draft;
    this.synthesizer = synthesizer;
    this.nextIndex = startIndex;
    const end = Math.min(startIndex + COLUMNS_PER_BAR, draft.columns.length);
    for (let index = startIndex; index < end; index += 1) {
      synthesizer.prepareNotes(getColumnNotes(draft, index));
    }
    this.nextTime = synthesizer.context.currentTime + START_DELAY_SECONDS;
  }

  /** Schedules the columns that start before `endTime`. */
  scheduleUntil(endTime, {isRepeating}) {
    const columnCount = countUsedColumns(this.draft.columns);
    // After a stall, continue from now; the missed notes would sound at once.
    this.nextTime = Math.max(
      this.nextTime,
      this.synthesizer.context.currentTime,
    );
    while (this.nextTime < endTime) {
      if (this.nextIndex >= columnCount) {
        if (!isRepeating || columnCount === 0) {
          return;
        }
        this.nextIndex = 0;
      }
      this.scheduleNextColumn();
    }
  }

  /** Returns the index of the column at `time`, or null after the last one. */
  advancePlayhead(time) {
    this.scheduledColumns = this.scheduledColumns.filter(
      column => column.endTime > time,
    );
    return this.scheduledColumns[0]?.columnIndex ?? null;
  }

  scheduleNextColumn() {
    const columnIndex = this.nextIndex;
    const notes = getColumnNotes(this.draft, columnIndex);
    this.synthesizer.playNotes(notes, this.nextTime);
    this.nextIndex += 1;
    this.nextTime += getColumnSeconds(this.draft.fields.tempoBpm);
    this.scheduledColumns.push({columnIndex, endTime: this.nextTime});
  }
}
