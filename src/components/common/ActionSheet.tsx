import type { ReactElement } from 'react';

import { RowGroup } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** `false` stands for an action that does not apply. */
  actions: (MenuAction | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(
          action =>
            action && (
              <Row
                key={action.label}
                title={action.label}
                subtitle={action.description}
                titleColor={action.isDestructive ? 'danger' : 'foreground'}
                leading={
                  <Icon name={action.icon} color={action.isDestructive ? 'danger' : 'foreground'} />
                }
                trailing={null}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            )
        )}
      </RowGroup>
    </Sheet>
  );
}
