import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useCreateFlagMutation, type FlagReason } from '../../api/generated/endpoints';
import { Button } from '../common/Button';
import { FieldRow } from '../common/FieldRow';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { OptionCards } from '../common/OptionCards';
import { Sheet } from '../common/Sheet';
import { StateMessage } from '../common/StateMessage';
import { TextField } from '../common/TextField';
import { FLAG_REASON_OPTIONS } from './flagReasons';
import { formatFlagLabel, type SafetyTarget } from './safetyTarget';

const MAX_NOTE_LENGTH = 280;

interface FlagSheetProps {
  target: SafetyTarget;
  visible: boolean;
  onBlockAuthor: () => void;
  onClose: () => void;
}

/** Keeps its input while it is closed, so give it a `key` per target. */
export function FlagSheet({
  target,
  visible,
  onBlockAuthor,
  onClose,
}: FlagSheetProps): ReactElement {
  const [reason, setReason] = useState<FlagReason>();
  const [note, setNote] = useState('');
  const [createFlag, { isLoading, isSuccess, error }] = useCreateFlagMutation();
  const { kind, reference, author } = target;
  const targetFields = kind === 'photo' ? { photoUrl: reference } : { targetId: reference };
  const reasonOption = FLAG_REASON_OPTIONS.find(({ value }) => value === reason);

  if (isSuccess) {
    return (
      <Sheet visible={visible} aria-label="Flag sent" onClose={onClose}>
        <StateMessage
          graphic={<IconTile icon={ShieldCheck} size={64} round />}
          title="Thanks for telling us"
          message="A moderator will review it, and take it down if it breaks the community rules."
        />
        <Button label="Done" onPress={onClose} />
        {author && (
          <Button label={`Block ${author.displayName}`} variant="neutral" onPress={onBlockAuthor} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={visible}
      title={formatFlagLabel(target)}
      subtitle="Only moderators see who flagged it."
      dismissible={!isLoading}
      onClose={onClose}
    >
      {reasonOption ? (
        <>
          <FieldRow
            label="Reason"
            value={reasonOption.label}
            disabled={isLoading}
            onPress={() => setReason(undefined)}
          />
          <TextField
            label="Details (optional)"
            placeholder="What should a moderator know?"
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label="Send flag"
            loading={isLoading}
            onPress={() =>
              createFlag({
                flagCreate: { targetKind: kind, ...targetFields, reason: reasonOption.value, note },
              })
            }
          />
        </>
      ) : (
        <OptionCards
          aria-label="Reason"
          options={FLAG_REASON_OPTIONS}
          value={reason}
          onChange={setReason}
        />
      )}
    </Sheet>
  );
}
