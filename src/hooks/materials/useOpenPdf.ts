import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import type { PickedFile } from '../../services/materials/materialServices';

/** Returns a function that shows a picked PDF in the system's viewer. It needs no connection. */
export function useOpenPdf(): (file: PickedFile) => Promise<void> {
  const { t } = useTranslation();
  const { pdfViewer } = useServices();
  const { showToast } = useToast();
  return (file) =>
    pdfViewer.open(file).catch(() => {
      showToast({ message: t('materials.upload.noPdfViewer'), isError: true });
    });
}
