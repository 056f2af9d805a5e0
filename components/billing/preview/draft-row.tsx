import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { FieldError } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { StatusChip } from '@/components/ui/status-chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MoneyInput } from '@/components/ui/typed-inputs';
import type { Day, Month } from '@shared/domain/calendar';
import { formatDayNear } from '@shared/domain/date-format';
import type { Draft } from '@shared/domain/draft';
import { applyEdit, type DraftEdit } from '@shared/domain/draft-edit';
import type { DraftLine } from '@shared/domain/draft-lines';
import { factLine } from '../charge-text';
import { DraftDetails } from './draft-details';
import { changedChip, describeDraft, reasonChips } from './draft-text';
import type { EditsStore } from './edits-store';

interface DraftRowProps {
  draft: Draft;
  month: Month;
  store: EditsStore;
  /** The date shown above the list. A draft names its own only when it differs. */
  usualDueDate: Day;
  /** Set when the draft changed while the preview was open. */
  wasCents: number | null | undefined;
  onWaive: (draft: Draft, line: DraftLine) => void;
}

export const DraftRow = memo(function DraftRow({
  draft,
  month,
  store,
  usualDueDate,
  wasCents,
  onWaive,
}: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const { clientId, clientName: name, proRataCents } = draft;
  const edit = useStore(store, ({ byClient }) => byClient[clientId]);
  const opened = useStore(store, (state) => state.opened[clientId] ?? false);
  const edited = applyEdit(
    draft,
    edit,
    useStore(store, (state) => state.dueDateForAll),
  );

  const onEdit = (change: (edit: DraftEdit) => DraftEdit): void => store.getState().edit(clientId, change);
  const toggleOpen = (): void => store.getState().open(clientId, !opened);
  // Shown while typing: a message that came on blur would move the next row from under the click that caused it.
  const error = edited.amountError ?? (opened ? undefined : edited.dueDateError);
  const chips = [
    ...(wasCents === undefined ? [] : [changedChip(wasCents, edited)]),
    ...reasonChips(draft, month, edited.included.length),
  ];
  const ownDueDate = edited.dueDate !== usualDueDate && edited.dueDate;
  const hasOwnFee = draft.lines.some((line) => line.kind === 'fee' && line.month === month);
  const leftOut = !edited.ticked && draft.amountCents > 0;
  const prorated = edit?.proRata && edit.amount === undefined;

  return (
    <Card flush>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-3 py-2.5">
        <View className="-ml-3 max-w-full shrink grow basis-[8.75rem] flex-row items-center web:min-w-[auto]">
          <Checkbox
            hideLabel
            label={t('billing.draft.tick', { name })}
            checked={edited.ticked}
            disabled={edited.amountCents === 0}
            onChange={(ticked) => onEdit((before) => ({ ...before, unticked: !ticked }))}
          />
          <Touchable
            aria-expanded={opened}
            onPress={toggleOpen}
            className="min-h-11 flex-1 justify-center gap-0.5"
          >
            <View className="flex-row items-center gap-1">
              <Text
                variant="row"
                tone={edited.ticked ? 'default' : 'muted'}
                numberOfLines={3}
                className="min-w-0 shrink"
              >
                {name}
              </Text>
              <Icon name={opened ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
            </View>
            <Text variant="meta">
              {factLine(
                describeDraft(draft, month),
                ownDueDate && t('billing.draft.due', { day: formatDayNear(ownDueDate, month) }),
              )}
            </Text>
          </Touchable>
        </View>
        <View className="ml-auto min-w-[116px] max-w-full">
          {/* An unseen copy of the text sets the field's width, so that no digit is hidden at any text size. */}
          <NativeText
            aria-hidden
            numberOfLines={1}
            maxFontSizeMultiplier={2}
            className="h-0 px-4 font-semibold text-[1rem] opacity-0"
          >
            {edited.amountText}
          </NativeText>
          <MoneyInput
            hideLabel
            label={t('billing.draft.amount', { name })}
            inputClassName="text-right font-semibold"
            aria-invalid={Boolean(edited.amountError)}
            value={edited.amountText}
            onChangeText={(amount) => onEdit((before) => ({ ...before, amount }))}
          />
        </View>
      </View>
      {(error || leftOut || chips.length > 0 || proRataCents !== null) && (
        <View className="-mt-1 gap-1.5 pb-3 pl-11 pr-3">
          <FieldError error={error} />
          {leftOut && (
            <Text variant="meta">
              {t(hasOwnFee ? 'billing.draft.unticked' : 'billing.draft.untickedCarries')}
            </Text>
          )}
          {chips.length > 0 && (
            <Touchable
              accessible={false}
              role="none"
              tabIndex={-1}
              onPress={toggleOpen}
              className="flex-row flex-wrap gap-1.5"
            >
              {chips.map((chip) => (
                <StatusChip key={chip.label} {...chip} />
              ))}
            </Touchable>
          )}
          {proRataCents !== null && (
            <Touchable
              onPress={() => onEdit((before) => ({ ...before, amount: undefined, proRata: !prorated }))}
              className="-my-1.5 min-h-11 max-w-full justify-center self-start"
            >
              <StatusChip
                icon="calculator-outline"
                tone="primary"
                className="border border-primary"
                label={t(prorated ? 'billing.draft.useWhole' : 'billing.draft.useProRata', {
                  amount: applyEdit(draft, { include: edit?.include, proRata: !prorated }).amountText,
                })}
              />
            </Touchable>
          )}
        </View>
      )}
      {opened && (
        <DraftDetails
          draft={draft}
          edited={edited}
          onEdit={onEdit}
          onWaive={(line) => onWaive(draft, line)}
        />
      )}
    </Card>
  );
});
