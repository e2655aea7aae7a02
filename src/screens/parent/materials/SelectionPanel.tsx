import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../components/Footnote';
import { AccessDeniedCard } from '../../../components/materials/AccessDeniedCard';
import { PdfPreview } from '../../../components/materials/PdfPreview';
import { PhotoPreview } from '../../../components/materials/PhotoPreview';
import { SourceOptions } from '../../../components/materials/SourceOptions';
import { useOpenPdf } from '../../../hooks/materials/useOpenPdf';
import type { SelectionView } from '../../../hooks/materials/useSelection';

interface SelectionPanelProps {
  selection: SelectionView;
  isUploading: boolean;
  /** Called before a file is added, replaced or removed. */
  onEdit: () => void;
}

/** The ways to pick a file, or the preview of what has been picked. */
export function SelectionPanel({
  selection,
  isUploading,
  onEdit,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const openPdf = useOpenPdf();
  const { files, isPicking, deniedSource } = selection;
  const [firstFile] = files;
  const isDisabled = isPicking || isUploading;

  const pickFiles: SelectionView['pickFiles'] = (source, replacedFile) => {
    onEdit();
    return selection.pickFiles(source, replacedFile);
  };
  const removeFile: SelectionView['removeFile'] = (file) => {
    onEdit();
    selection.removeFile(file);
  };

  if (firstFile?.source === 'pdf') {
    return (
      <PdfPreview
        file={firstFile}
        isDisabled={isDisabled}
        onOpen={() => openPdf(firstFile)}
        onRemove={() => removeFile(firstFile)}
      />
    );
  }
  return (
    <>
      {deniedSource && <AccessDeniedCard source={deniedSource} />}
      {firstFile ? (
        <PhotoPreview
          files={files}
          isDisabled={isDisabled}
          onPick={pickFiles}
          onRemove={removeFile}
        />
      ) : (
        <SourceOptions isPicking={isPicking} onPick={pickFiles} />
      )}
      <Footnote icon="bulb" tone="attention" message={t('materials.upload.tip')} />
    </>
  );
}
