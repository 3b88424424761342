import { useState, type ReactElement } from 'react';
import { ImportReview } from '../../components/imports/ImportReview';
import { ImportStart } from '../../components/imports/ImportStart';
import { PasteSheet } from '../../components/imports/PasteSheet';
import { pastedSource, pickSource } from '../../hooks/useImport';
import type { ImportSource } from '../../services/imports';
import { useTranslation } from 'react-i18next';

export function StudentImportPage(): ReactElement {
  const { t } = useTranslation();
  const [source, setSource] = useState<ImportSource | null>(null);
  const [pasted, setPasted] = useState('');
  const [pasting, setPasting] = useState(false);

  async function pick(): Promise<void> {
    const picked = await pickSource();
    if (!picked) return;
    setSource(picked);
    setPasted('');
  }

  function paste(text: string): void {
    setSource(pastedSource(text));
    setPasted(text);
    setPasting(false);
  }

  const openPaste = (): void => setPasting(true);
  const redo = pasted
    ? { label: t('imports.editPasted'), onPress: openPaste }
    : { label: t('imports.chooseAgain'), onPress: pick };

  return (
    <>
      {source ? (
        <ImportReview key={source.id} source={source} redo={redo} />
      ) : (
        <ImportStart onPick={pick} onPaste={openPaste} />
      )}
      {pasting ? (
        <PasteSheet text={pasted} onPaste={paste} onClose={() => setPasting(false)} />
      ) : null}
    </>
  );
}
