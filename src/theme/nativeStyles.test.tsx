import { screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';

import { Text } from '@/components/common/Text';

import { injectNativeStyles } from '../../dev/testing/injectNativeStyles';
import { renderOnPhone } from '../../dev/testing/renderOnPhone';
import { PALETTES } from './palette';
import { PaletteScope } from './PaletteScope';

injectNativeStyles();

test('a colour class inside a modal resolves to the enclosing palette, with its opacity', () => {
  renderOnPhone(
    <PaletteScope palette={PALETTES.dark}>
      <Modal>
        <View testID="view" className="border-border bg-ink/50" />
      </Modal>
    </PaletteScope>
  );

  expect(screen.getByTestId('view')).toHaveStyle({
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
    borderColor: 'rgba(34, 52, 80, 1)',
  });
});

test('a text variant resolves to a bundled font and a size in points', () => {
  renderOnPhone(<Text variant="title">Assets</Text>);

  expect(screen.getByText('Assets')).toHaveStyle({
    fontFamily: 'Inter-Bold',
    fontSize: 20,
    lineHeight: 26,
  });
});
