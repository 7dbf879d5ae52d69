import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {MediaPickerSheet} from './media_picker_sheet';
import {useTaskRunner} from './use_task_runner';

const SHARE_SYMBOL = 'square.and.arrow.up';
const MAX_LISTED_CHARACTERS = 12;

function describeCharacters(characters) {
  const list = characters.slice(0, MAX_LISTED_CHARACTERS).join(' ');
  const remainingCount = characters.length - MAX_LISTED_CHARACTERS;
  return remainingCount > 0 ? `${list} and ${remainingCount} more` : list;
}

/** Returns the menu actions that share a note, a recording or a tab. */
export function useShareActions() {
  const {dialogs, exporter, exportReader, messageStore, shareSheet} =
    useServices();
  const runTask = useTaskRunner();
  const showSheet = useShowSheet();

  async function reportFailure(promise) {
    try {
      await promise;
    } catch (error) {
      messageStore.showError(error, 'Couldn’t share that. Try again.');
    }
  }

  /** Runs `createOutput`, then shares the text or file that it resolves to. */
  async function shareOutput(title, createOutput) {
    const output = await runTask(title, createOutput);
    if (output?.path) {
      await shareSheet.shareOutputFile(output);
    } else if (output) {
      await shareSheet.shareText(output);
    }
  }

  function shareMarkdown(content) {
    return shareSheet.shareText(exporter.exportMarkdown(content));
  }

  async function shareZip(content) {
    const absentItems = content.mediaItems.filter(item => !item.isAvailable);
    const isConfirmed =
      absentItems.length === 0 ||
      (await dialogs.confirm({
        title: 'Some files can’t be included',
        message: absentItems
          .map(({name, problem}) => `${name}: ${problem}`)
          .join('\n'),
        confirmLabel: 'Share without them',
      }));
    if (isConfirmed) {
      await shareOutput('Making the zip', task =>
        exporter.exportZip(content, task),
      );
    }
  }

  async function sharePdf(content) {
    try {
      await shareOutput('Making the PDF', task =>
        exporter.exportPdf(content, task),
      );
    } catch (error) {
      if (!error.missingCharacters) {
        throw error;
      }
      const isConfirmed = await dialogs.confirm({
        title: 'The PDF can’t show these characters',
        message: `${describeCharacters(error.missingCharacters)}\n\nShare the note as text to keep all of it.`,
        confirmLabel: 'Share as text',
      });
      if (isConfirmed) {
        await shareMarkdown(content);
      }
    }
  }

  function shareMedia({token, format}, note) {
    return shareOutput('Getting ready to share', task =>
      task.waitFor(
        format === 'text'
          ? exporter.exportTabText(token.id)
          : exporter.exportMediaFile(token, note),
      ),
    );
  }

  async function pickAndShareMedia({mediaItems, note}) {
    if (mediaItems.length === 0) {
      messageStore.showToast('This note has no recordings or tabs yet.');
      return;
    }
    const choice = await showSheet(MediaPickerSheet, {mediaItems});
    if (choice) {
      await shareMedia(choice, note);
    }
  }

  async function shareNote(note, shareContent) {
    const content = await runTask('Getting ready to share', task =>
      task.waitFor(exportReader.readNote(note)),
    );
    if (content) {
      await shareContent(content);
    }
  }

  function getNoteShareActions(note) {
    return [
      ['Markdown text', 'text.alignleft', shareMarkdown],
      ['Zip with media', 'doc.zipper', shareZip],
      ['PDF', 'doc.richtext', sharePdf],
      ['Recording or tab', 'waveform', pickAndShareMedia],
    ].map(([title, symbol, shareContent]) => ({
      title,
      symbol,
      onPress: () => reportFailure(shareNote(note, shareContent)),
    }));
  }

  function getTokenShareAction(token, note) {
    const createAction = (title, symbol, format) => ({
      title,
      symbol,
      onPress: () => reportFailure(shareMedia({token, format}, note)),
    });
    if (token.type === 'audio') {
      return createAction('Share', SHARE_SYMBOL, 'file');
    }
    return {
      title: 'Share',
      symbol: SHARE_SYMBOL,
      actions: [
        createAction('Tab as text', 'text.alignleft', 'text'),
        createAction('Tab file', 'doc', 'file'),
      ],
    };
  }

  function shareTabAsText(tabId) {
    const token = {type: 'tab', id: tabId};
    return reportFailure(shareMedia({token, format: 'text'}));
  }

  return {getNoteShareActions, getTokenShareAction, shareTabAsText};
}
