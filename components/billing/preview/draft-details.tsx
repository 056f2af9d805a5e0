import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { DayInput } from '@/components/ui/typed-inputs';
import { useToday } from '@/hooks/use-today';
import type { Draft } from '@shared/domain/draft';
import { toggleOffer, type DraftEdit, type EditedDraft } from '@shared/domain/draft-edit';
import type { DraftLine } from '@shared/domain/draft-lines';
import { formatMoney } from '@shared/domain/money';
import { AmountLine } from '../amount-line';
import { dueDateHint } from '../charge-text';

interface DraftDetailsProps {
  draft: Draft;
  edited: EditedDraft;
  onEdit: (change: (edit: DraftEdit) => DraftEdit) => void;
  onWaive: (line: DraftLine) => void;
}

/** An opened draft: its lines, the sessions on offer, the adjustment and its own due date. */
export function DraftDetails({ draft, edited, onEdit, onWaive }: DraftDetailsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { amountCents, linesCents, dueDate } = edited;
  const plainCents = Math.max(0, linesCents);
  const moved = draft.dueDateMoved && dueDate === draft.dueDate;

  const waiveButton = (line: DraftLine): ReactElement => (
    <IconButton
      icon="remove-circle-outline"
      variant="plain"
      tone="muted"
      className="-mr-2.5"
      label={t('billing.draft.waiveLine', { line: line.description })}
      onPress={() => onWaive(line)}
    />
  );

  return (
    <View className="border-t border-border px-3 pb-3 pt-1">
      {draft.lines.map((line) => (
        <View key={line.key} className="flex-row items-center">
          <AmountLine
            variant="label"
            className="flex-1 py-1"
            label={line.description}
            cents={line.amountCents}
          />
          {waiveButton(line)}
        </View>
      ))}
      {draft.offers.length > 0 && (
        <Text variant="meta" className="pt-2">
          {t('billing.draft.offersHint')}
        </Text>
      )}
      {draft.offers.map((offer) => (
        <View key={offer.key} className="-ml-2.5 flex-row items-center">
          <Checkbox
            hideLabel
            label={offer.description}
            checked={edited.included.includes(offer)}
            onChange={() => onEdit((edit) => toggleOffer(edit, offer))}
          />
          <AmountLine
            variant="label"
            className="flex-1 py-1"
            label={offer.description}
            cents={offer.amountCents}
          />
          {waiveButton(offer)}
        </View>
      ))}
      {amountCents !== undefined && amountCents !== plainCents && (
        <>
          <View className="min-h-8 flex-row items-center pr-[34px]">
            <AmountLine
              variant="label"
              className="flex-1 py-1"
              label={t('charges.line.adjustment')}
              cents={amountCents - linesCents}
            />
          </View>
          <Button
            small
            variant="ghost"
            icon="arrow-undo-outline"
            className="-ml-3 self-start"
            label={t('billing.draft.restore', { amount: formatMoney(plainCents) })}
            onPress={() => onEdit((edit) => ({ ...edit, amount: undefined, proRata: false }))}
          />
        </>
      )}
      <DayInput
        className="pt-2"
        label={t('billing.due.label')}
        aria-label={t('billing.due.of', { name: draft.clientName })}
        value={edited.dueDateText}
        onChangeText={(typed) => onEdit((edit) => ({ ...edit, dueDate: typed }))}
        error={edited.dueDateError}
        hint={dueDateHint(dueDate, today, moved)}
      />
    </View>
  );
}
