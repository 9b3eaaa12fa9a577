import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { RowGroup } from '@/components/primitives/RowGroup';
import { ValueRow } from '@/components/primitives/Rows';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

interface ReportListProps {
  title: string;
  footer?: string;
  rows: readonly { label: string; hint: string }[];
}

export function ReportList({ rows, ...group }: ReportListProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const nextCount = Math.min(rows.length - visibleCount, PAGE_SIZE);
  if (rows.length === 0) return null;
  return (
    <RowGroup {...group}>
      {rows.slice(0, visibleCount).map((row, index) => (
        <ValueRow key={index} {...row} />
      ))}
      {nextCount > 0 && (
        <Button
          label={t('showMore', { count: nextCount })}
          variant="plain"
          size="small"
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </RowGroup>
  );
}
