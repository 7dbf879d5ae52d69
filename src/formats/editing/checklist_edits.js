import {createLine} from '../markdown/line';
import {attachSource} from '../markdown/note_lines';

function setChecked(line, isChecked) {
  return attachSource(createLine('checkbox', line.runs, isChecked), line);
}

export function toggleCheckbox(noteLines, lineIndex) {
  return noteLines.map((line, index) =>
    index === lineIndex ? setChecked(line, !line.isChecked) : line,
  );
}

export function uncheckAll(noteLines) {
  return noteLines.map(line =>
    line.isChecked ? setChecked(line, false) : line,
  );
}
