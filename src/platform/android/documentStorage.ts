import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { DocumentStorage, TextDocument } from '../storage';
import { sanitizeFileName, toFileUri } from './fileNames';

const IMPORT_FILE_NAME = 'import.json';

/** Resolves to `null` when the user dismisses the dialog. */
async function ignoreCancellation<Result>(dialogResult: Promise<Result>): Promise<Result | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** blob-util resolves some content URIs to paths that the app may not open, so it reads a copy. */
async function readLocalCopy<Result>(uri: string, readFile: (path: string) => Promise<Result>): Promise<Result> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: IMPORT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  const path = copy.localUri.replace('file://', '');
  try {
    return await readFile(path);
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

/** Replaces the previous export, which a share target may read after its sheet has closed. */
async function writeExportFile({ fileName, content }: TextDocument): Promise<string> {
  const exportDirectory = `${BlobUtil.fs.dirs.CacheDir}/exports`;
  if (await BlobUtil.fs.exists(exportDirectory)) {
    await BlobUtil.fs.unlink(exportDirectory);
  }
  await BlobUtil.fs.mkdir(exportDirectory);
  const path = `${exportDirectory}/${sanitizeFileName(fileName)}`;
  await BlobUtil.fs.writeFile(path, content, 'utf8');
  return path;
}

export const documentStorage: DocumentStorage = {
  async pickDocument() {
    // No type filter: providers disagree about the MIME type of a JSON file.
    const documents = await ignoreCancellation(pick());
    if (documents === null) {
      return null;
    }
    const [{ uri, name, size }] = documents;
    return {
      fileName: name ?? IMPORT_FILE_NAME,
      // A provider that does not know the size reports `null` or 0.
      byteCount: size || Number((await readLocalCopy(uri, BlobUtil.fs.stat)).size),
      readText: () => readLocalCopy(uri, path => BlobUtil.fs.readFile(path, 'utf8')),
    };
  },

  async shareDocument(textDocument) {
    const path = await writeExportFile(textDocument);
    await Share.open({ url: toFileUri(path), type: textDocument.mimeType, failOnCancel: false });
  },

  async saveDocument(textDocument) {
    const path = await writeExportFile(textDocument);
    const results = await ignoreCancellation(
      saveDocuments({
        sourceUris: [toFileUri(path)],
        mimeType: textDocument.mimeType,
        fileName: sanitizeFileName(textDocument.fileName),
      }),
    ).finally(() => BlobUtil.fs.unlink(path));
    // The library also reports an error when the document is empty.
    if (results?.[0].error && textDocument.content !== '') {
      throw new Error(`Cannot save the document: ${results[0].error}`);
    }
    return results !== null;
  },
};
