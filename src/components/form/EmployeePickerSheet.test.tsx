import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import { createApi } from '@/services/api';

import { InMemoryServer } from '../../../dev/fakes/inMemoryServer';
import { pressButton } from '../../../dev/testing/userActions';
import { EmployeePickerSheet } from './EmployeePickerSheet';

const LENA = { id: 'lena-id', name: 'Lena Fischer' };
const OMAR = { id: 'omar-id', name: 'Omar Haddad' };

beforeEach(() => jest.useFakeTimers());

function renderPicker(props) {
  const server = new InMemoryServer();
  server.addRecords(
    '/colleagues',
    [LENA, OMAR].map(({ id, name }) => ({ id, fullName: name, titleName: null })),
  );
  const api = createApi({ apiUrl: 'http://api.test', fetch: server.fetch });
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <SafeAreaProvider>
      <ServicesContext value={{ api }}>
        <QueryClientProvider client={new QueryClient()}>
          <EmployeePickerSheet isVisible title="Witnesses" {...handlers} {...props} />
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  return handlers;
}

test('a single choice closes the sheet', async () => {
  const { onChange, onClose } = renderPicker({ value: null });

  await pressButton(/Omar Haddad/);

  expect(onChange).toHaveBeenCalledWith(OMAR);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('with isMultiple, a choice is added and the sheet stays open', async () => {
  const { onChange, onClose } = renderPicker({ isMultiple: true, value: [LENA] });

  await pressButton(/Omar Haddad/);

  expect(onChange).toHaveBeenCalledWith([LENA, OMAR]);
  expect(onClose).not.toHaveBeenCalled();
});

test('with isMultiple, pressing a chosen person removes them', async () => {
  const { onChange } = renderPicker({ isMultiple: true, value: [LENA, OMAR] });

  await pressButton(/Lena Fischer/);

  expect(onChange).toHaveBeenCalledWith([OMAR]);
});
