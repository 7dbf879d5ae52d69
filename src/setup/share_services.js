import {BundledFonts} from '../api/BundledFonts';
import {ChunkedFiles} from '../api/ChunkedFiles';
import {IncomingFiles} from '../api/IncomingFiles';
import {ShareSheet} from '../api/ShareSheet';
import {ArchiveReader} from '../storage/import/ArchiveReader';
import {ImportReader} from '../storage/import/ImportReader';
import {StagedFileReader} from '../storage/import/StagedFileReader';
import {ZipReader} from '../storage/zip/ZipReader';
import {ZipWriter} from '../storage/zip/ZipWriter';
import {Exporter} from '../stores/share/Exporter';
import {ExportReader} from '../stores/share/ExportReader';
import {Importer} from '../stores/share/Importer';
import {OpenedUrlQueue} from '../stores/share/OpenedUrlQueue';

export function createShareServices(device, services) {
  const {fileSystem} = services;
  const shareSheet = new ShareSheet({...device, fileSystem});
  const incomingFiles = new IncomingFiles({...device, fileSystem});
  const zipOptions = {fileSystem, chunkedFiles: new ChunkedFiles(device)};
  const exportReader = new ExportReader(services);
  const stagedFileReader = new StagedFileReader({fileSystem});
  const archiveReader = new ArchiveReader({
    fileSystem,
    stagedFileReader,
    zipReader: new ZipReader(zipOptions),
  });

  return {
    shareSheet,
    incomingFiles,
    exportReader,
    exporter: new Exporter({
      ...services,
      exportReader,
      shareSheet,
      bundledFonts: new BundledFonts(device),
      zipWriter: new ZipWriter(zipOptions),
    }),
    importer: new Importer({
      ...services,
      incomingFiles,
      stagedFileReader,
      importReader: new ImportReader({archiveReader, stagedFileReader}),
    }),
    openedUrlQueue: new OpenedUrlQueue({incomingFiles}),
  };
}

export async function startShareServices(services) {
  const {shareSheet, incomingFiles, openedUrlQueue} = services;
  // The system also clears the cache, so a failure here needs no message.
  await Promise.all(
    [shareSheet.removeOutputFiles(), incomingFiles.removeStagedFiles()].map(
      removal => removal.catch(() => {}),
    ),
  );
  await openedUrlQueue.start();
}
