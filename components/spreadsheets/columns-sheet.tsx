import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field, PickerButton } from '@/components/ui/field';
import { pickOption } from '@/components/ui/option-sheet';
import { SwitchRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { useWording } from '@/hooks/use-wording';
import { assignField, type Column } from '@/lib/spreadsheets/columns';
import { listHeaderCandidates } from '@/lib/spreadsheets/header-row';
import { FIELDS } from '@/lib/spreadsheets/headings';
import { formatColumnName, formatSamples } from '@/lib/spreadsheets/labels';
import { createTable, NO_HEADER, type Table } from '@/lib/spreadsheets/tables';

interface TableEditorProps {
  table: Table;
  onChange(table: Table): void;
}

function HeaderRowField({ table: { sheet, headerIndex }, onChange }: TableEditorProps) {
  const { t } = useWording();
  const label = t('spreadsheets.columns.headerRow');
  const formatRow = (index: number) =>
    index === NO_HEADER ? t('spreadsheets.columns.noHeader') : t('spreadsheets.row', { row: index + 1 });

  async function pickHeaderRow() {
    const options = [NO_HEADER, ...listHeaderCandidates(sheet)].map((index) => ({
      value: index,
      label: formatRow(index),
      detail: formatSamples(sheet.rows[index]?.map(({ text }) => text) ?? []),
    }));
    const picked = await pickOption({ title: label, options, value: headerIndex });
    if (picked && picked.value !== headerIndex) onChange(createTable(sheet, picked.value));
  }

  return (
    <Field label={label}>
      <PickerButton label={label} text={formatRow(headerIndex)} onPress={pickHeaderRow} />
    </Field>
  );
}

function ColumnField({ table, column, onChange }: TableEditorProps & { column: Column }) {
  const wording = useWording();
  const { t } = wording;
  const label = formatColumnName(column, wording);

  async function pickField() {
    const options = FIELDS.map((field) => ({ value: field, label: t(`spreadsheets.fields.${field}`) }));
    const picked = await pickOption({ title: label, options, value: column.field });
    if (picked) onChange({ ...table, columns: assignField(table.columns, column.index, picked.value) });
  }

  return (
    <Field label={label} hint={formatSamples(column.samples) || t('spreadsheets.columns.noValues')}>
      <PickerButton label={label} text={t(`spreadsheets.fields.${column.field}`)} onPress={pickField} />
    </Field>
  );
}

function TableEditor({ table, onChange, isOptional }: TableEditorProps & { isOptional: boolean }) {
  const { t } = useWording();
  return (
    <View className="gap-3">
      {isOptional && (
        <View className="rounded-xl bg-muted px-3">
          <SwitchRow
            label={t('spreadsheets.columns.sheet', { name: table.sheet.name })}
            on={table.isSelected}
            onChange={(isSelected) => onChange({ ...table, isSelected })}
          />
        </View>
      )}
      {table.isSelected && (
        <>
          <HeaderRowField table={table} onChange={onChange} />
          {table.columns.map((column) => (
            <ColumnField key={column.index} table={table} column={column} onChange={onChange} />
          ))}
        </>
      )}
    </View>
  );
}

/** Lets the user choose the sheets, each sheet's header row and each column's field. */
export function ColumnsSheet({ tables, onApply }: { tables: Table[]; onApply(tables: Table[]): void }) {
  const { t } = useWording();
  const [editedTables, setEditedTables] = useState(tables);
  const hasSeveralSheets = tables.length > 1;
  const replaceTable = (next: Table) =>
    setEditedTables((current) => current.map((table) => (table.sheet === next.sheet ? next : table)));
  return (
    <Sheet
      title={t(hasSeveralSheets ? 'spreadsheets.columns.titleWithSheets' : 'spreadsheets.columns.title')}
      hasChanges={editedTables !== tables}
      footer={<Button label={t('common.done')} onPress={() => onApply(editedTables)} />}
    >
      {editedTables.map((table) => (
        <TableEditor
          key={table.sheet.name}
          table={table}
          isOptional={hasSeveralSheets}
          onChange={replaceTable}
        />
      ))}
    </Sheet>
  );
}
