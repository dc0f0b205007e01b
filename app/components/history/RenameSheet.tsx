import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {TextField} from '../common/TextField';

const MAX_TITLE_LENGTH = 80;

interface RenameSheetProps {
  initialTitle: string;
  /** A rejection is shown in the sheet, which then stays open. */
  onSave(title: string): Promise<void>;
  onClose(): void;
}

export function RenameSheet({initialTitle, onSave, onClose}: RenameSheetProps) {
  const t = useAppTranslation('history');
  const tCommon = useAppTranslation('common');
  const [title, setTitle] = useState(initialTitle);
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  // A deep link would otherwise close the screen beneath the sheet, and lose the typed title.
  usePreventRemove(title !== initialTitle, () => {});

  async function submitTitle() {
    setStatus('saving');
    try {
      await onSave(title);
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <BottomSheet
      title={t('rename.title')}
      // Only Cancel discards typed text; a stray tap on the backdrop does not.
      onClose={title === initialTitle ? onClose : undefined}>
      <TextField
        autoFocus
        label={t('rename.label')}
        placeholder={t('rename.placeholder')}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
        maxLength={MAX_TITLE_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        errorMessage={status === 'failed' ? t('rename.failed') : undefined}
      />
      <ButtonRow>
        <Button variant="tinted" label={tCommon('cancel')} onPress={onClose} />
        <Button
          label={t('rename.save')}
          isLoading={status === 'saving'}
          onPress={submitTitle}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
