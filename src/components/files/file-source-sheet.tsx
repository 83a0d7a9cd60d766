import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import type { IconName } from '@/components/ui';
import { type FileSource, usePickFile } from '@/hooks/use-document-upload';
import type { LocalFile } from '@/platform/files';

const SOURCES: { value: FileSource; icon: IconName }[] = [
  { value: 'takePhoto', icon: 'camera' },
  { value: 'pickPhoto', icon: 'image' },
  { value: 'pickFile', icon: 'file-upload' },
];

interface FileSourceSheetProps {
  title: string;
  isPhotoOnly?: boolean;
  onPick: (file: LocalFile) => void;
  onClose: () => void;
}

/** Offers the camera, the photo library and the phone's files. Photos come resized. */
export function FileSourceSheet({ title, isPhotoOnly, onPick, onClose }: FileSourceSheetProps) {
  const { t } = useTranslation();
  const pickFile = usePickFile();
  const sources = SOURCES.filter(({ value }) => !isPhotoOnly || value !== 'pickFile');
  return (
    <OptionSheet
      title={title}
      options={sources.map((source) => ({ ...source, label: t(`documents.sources.${source.value}`) }))}
      value={undefined}
      onChange={(source) => void pickFile(source).then((file) => file && onPick(file))}
      onClose={onClose}
    />
  );
}
