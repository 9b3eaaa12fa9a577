import type { ReactNode } from 'react';
import { MoveSheet } from '@/components/management/MoveSheet';
import { NameSheet } from '@/components/management/NameSheet';
import { RemoveSheet } from '@/components/management/RemoveSheet';
import { MarkReadSheet } from '@/components/marking/MarkReadSheet';
import type { SheetProps } from '@/components/primitives/Sheet';
import { ViewModeSheet } from '@/components/reader/ViewModeSheet';
import { getRowSource } from '@/domain/sourceRows';
import type { SheetRequest } from './rowActionsContext';
import { RowMenu } from './RowMenu';

export function RowSheet({
  request,
  ...props
}: { request: SheetRequest } & Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  switch (request.kind) {
    case 'menu':
      return <RowMenu {...props} row={request.row} />;
    case 'markRead':
      return <MarkReadSheet {...props} source={getRowSource(request.row)} />;
    case 'rename':
    case 'createFolder':
      return <NameSheet {...props} target={request} />;
    case 'move':
      return <MoveSheet {...props} row={request.row} />;
    case 'remove':
      return <RemoveSheet {...props} row={request.row} />;
    case 'viewMode':
      return <ViewModeSheet {...props} feedId={request.row.feed.id} subtitle={request.row.feed.title} />;
  }
}
