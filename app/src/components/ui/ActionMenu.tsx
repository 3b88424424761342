import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme';
import type { IconAction } from './Icon';
import { SettingsRow } from './SettingsGroup';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

export interface MenuAction extends IconAction {
  hint?: string;
  tone?: Tone;
}

interface Props extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  /** A false entry is left out, so that `can('owner') && {…}` works. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function ActionMenu({ actions, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.map((action) =>
          action && !action.disabled ? (
            <SettingsRow
              key={action.label}
              title={action.label}
              hint={action.hint}
              icon={action.icon}
              tone={action.tone}
              onPress={() => {
                sheet.onClose();
                return action.onPress();
              }}
            />
          ) : null,
        )}
      </View>
    </Sheet>
  );
}
