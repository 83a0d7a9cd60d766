import type { FilePicker } from '@/platform/file-picker';
import type { Files, LocalFile } from '@/platform/files';

const URI_PREFIX = 'fake:';

/** Returns a file whose uri holds its content. */
export const buildLocalFile = (name: string, content: string, mimeType = 'text/plain'): LocalFile => ({
  uri: URI_PREFIX + content,
  name,
  mimeType,
});

/** The file services of one test: it chooses what the user picks, and records what is shared and printed. */
export class FakeFiles implements Files, FilePicker {
  /** What every picker returns; undefined is a cancellation. */
  pickedFile?: LocalFile;
  readonly sharedFiles: LocalFile[] = [];
  readonly printedFiles: LocalFile[] = [];
  private readonly downloadsByKey = new Map<string, LocalFile>();

  pickFile = () => Promise.resolve(this.pickedFile);
  takePhoto = this.pickFile;
  pickPhoto = this.pickFile;

  saveDownload: Files['saveDownload'] = ({ key, name, mimeType }, content) => {
    const file = buildLocalFile(name, Buffer.from(content).toString(), mimeType);
    this.downloadsByKey.set(key, file);
    return file;
  };
  findDownload: Files['findDownload'] = ({ key }) => this.downloadsByKey.get(key);
  clearDownloads = () => this.downloadsByKey.clear();
  appendFile: Files['appendFile'] = (form, fieldName, { uri, name, mimeType }) =>
    form.append(fieldName, new Blob([uri.slice(URI_PREFIX.length)], { type: mimeType }), name);
  share = (file: LocalFile) => Promise.resolve(void this.sharedFiles.push(file));
  print = (file: LocalFile) => Promise.resolve(void this.printedFiles.push(file));
}
