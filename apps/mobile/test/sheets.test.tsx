import { expect, jest, test } from '@jest/globals';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Component, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import '@/i18n';
import { Button, GuardedSheet, Input, Sheet, Text } from '@/ui';
import { GestureRoot } from '@/ui/layout/GestureRoot';
import { OverlayHost } from '@/ui/sheet/Overlay';
import { tap } from './phone';

const show = (page: ReactNode) =>
  render(
    <GestureRoot>
      <OverlayHost>{page}</OverlayHost>
    </GestureRoot>,
  );

const openSheets = () =>
  screen.container.queryAll(({ props }) => props.role === 'dialog').map(({ props }) => props['aria-label']);

function Page() {
  const [open, setOpen] = useState<'form' | 'answer' | null>('form');
  const [reason, setReason] = useState('');
  const close = () => setOpen(null);
  return (
    <>
      <Text>The page</Text>
      {open === 'form' && (
        <GuardedSheet
          title="Form"
          hasTypedText={reason !== ''}
          onClose={close}
          footer={<Button label="Send" onPress={() => setOpen('answer')} />}
        >
          <Input label="Reason" value={reason} onChangeText={setReason} />
        </GuardedSheet>
      )}
      <Sheet open={open === 'answer'} title="Answer" onClose={close}>
        <Text>Sent</Text>
      </Sheet>
    </>
  );
}

const field = () => screen.getByLabelText('Reason');

test('typing keeps the same field, and so the keyboard', async () => {
  await show(<Page />);
  const before = field();
  await userEvent.type(before, 'No car');
  expect(field() === before).toBe(true);
  expect(field()).toHaveDisplayValue('No car');
});

test('a question over a sheet closes with it, and leaves nothing over the page', async () => {
  await show(<Page />);
  await userEvent.paste(field(), 'No car');
  await tap('Close');
  expect(openSheets()).toEqual(['Form', 'Discard your changes?']);
  expect(screen.queryByText('The page')).toBeNull();

  await tap('Discard');
  expect(openSheets()).toEqual([]);
  expect(screen.getByText('The page')).toBeOnTheScreen();
});

test("one sheet replaces another with no native modal, and Android's back button closes it", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await show(<Page />);
  await tap('Send');
  expect(openSheets()).toEqual(['Answer']);
  expect(screen.container.queryAll(({ type }) => type === 'Modal')).toEqual([]);

  await act(() => void listen.mock.lastCall![1]({} as never));
  expect(openSheets()).toEqual([]);
});

test("a crash in a sheet goes to its screen's boundary", async () => {
  class Boundary extends Component<{ children: ReactNode }> {
    override state = { message: '' };
    static getDerivedStateFromError = ({ message }: Error) => ({ message });
    override render = () => (this.state.message ? <Text>{this.state.message}</Text> : this.props.children);
  }
  function Broken(): never {
    throw new Error('Broken');
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await show(
    <Boundary>
      <Sheet title="Form" onClose={() => {}}>
        <Broken />
      </Sheet>
    </Boundary>,
  );
  expect(await screen.findByText('Broken')).toBeOnTheScreen();
  expect(openSheets()).toEqual([]);
});
