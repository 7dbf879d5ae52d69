import {ProgressTask} from '../../stores/models/ProgressTask';
import {useShowSheet} from '../sheets/sheet_host';
import {ProgressSheet} from './progress_sheet';

// Work that ends sooner shows no sheet, which would only flash.
const SHEET_DELAY_MS = 300;

/**
 * Returns runTask(title, work), which calls `work` with a ProgressTask and shows
 * its progress. It resolves to the result, or to null if the user canceled.
 */
export function useTaskRunner() {
  const showSheet = useShowSheet();

  return async function runTask(title, work) {
    const task = new ProgressTask();
    let sheetResult;
    const timer = setTimeout(() => {
      sheetResult = showSheet(
        ProgressSheet,
        {title, task},
        {isDismissible: false},
      );
    }, SHEET_DELAY_MS);
    try {
      const result = await work(task);
      task.assertNotCanceled();
      return result;
    } catch (error) {
      if (task.isCanceled) {
        return null;
      }
      throw error;
    } finally {
      clearTimeout(timer);
      task.finish();
      await sheetResult;
    }
  };
}
