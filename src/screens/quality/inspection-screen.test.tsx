import { buildLocalFile } from '@dev/testing/fake-files';
import { setUpApp } from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Inspection } from '@/services/generated';

const ID = '01a30254-5f47-7740-84d8-6d9488c80c01';
const COMPLETE_ROUTE = 'POST /inspections/{id}/complete';
const inspection: Inspection = {
  id: ID,
  site_id: ID,
  item_id: ID,
  sku: 'HUB',
  item_name: 'Hub',
  unit: 'ea',
  has_integer_qty: true,
  lot: 'L1',
  qty: '30',
  ref_type: 'item',
  ref_id: ID,
  status: 'pending',
  results: [{ name: 'Diameter', kind: 'measurement', is_from_template: true, unit: 'mm', min: '9.8', max: '10.2' }],
  photos: [],
  rejected_qty: '0',
  notes: '',
  created_at: '2027-03-10T12:00:00Z',
  version: 1,
  allowed_actions: ['complete'],
};

const app = setUpApp();

async function openInspection(overrides?: Partial<Inspection>) {
  app.server.setFixture('GET /inspections/{id}', { ...inspection, ...overrides });
  await app.open('Inspection', { id: ID });
  await screen.findByText('Diameter');
}

test('a reading above max shows its deviation and offers to submit as failed', async () => {
  await openInspection();

  fireEvent.changeText(screen.getByLabelText('Diameter'), '10.4');

  expect(await screen.findByText(/Fail, 0.2\smm over/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit as failed' })).toBeOnTheScreen();
});

test('a blank reading is marked and sends nothing', async () => {
  await openInspection();

  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  expect(await screen.findByText('Enter the reading as a number.')).toBeOnTheScreen();
  expect(app.server.listRequests(COMPLETE_ROUTE)).toEqual([]);
});

test('a failed submission keeps the reading', async () => {
  await openInspection();
  app.server.failRoute(COMPLETE_ROUTE, { status: 500, code: 'internal_error' });
  fireEvent.changeText(screen.getByLabelText('Diameter'), '10');

  fireEvent.press(await screen.findByRole('button', { name: 'Submit as passed' }));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Diameter')).toHaveDisplayValue('10');
});

describe('a photo whose upload failed', () => {
  async function takePhoto() {
    app.files.pickedFile = buildLocalFile('hub.jpg', 'pixels', 'image/jpeg');
    fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
    fireEvent.press(await screen.findByText(/^Take a photo/));
  }

  beforeEach(async () => {
    await openInspection();
    app.server.failRoute('POST /documents', { status: 503 }, { times: 1 });
    await takePhoto();
    await screen.findByText('The photo was not uploaded.');
  });

  test('is uploaded by Retry', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
    expect(screen.queryByText('The photo was not uploaded.')).toBeNull();
  });

  test('is still offered when the inspection is opened again', async () => {
    screen.unmount();

    await openInspection();

    expect(await screen.findByText('The photo was not uploaded.')).toBeOnTheScreen();
  });

  test('can be discarded', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Discard the photo' }));

    expect(screen.queryByText('The photo was not uploaded.')).toBeNull();
  });

  test('is kept while another photo is uploaded', async () => {
    await takePhoto();

    await screen.findByRole('button', { name: 'Photo 1' });
    expect(await screen.findByText('The photo was not uploaded.')).toBeOnTheScreen();
  });
});

test('a user who may not complete it sees the checks without inputs', async () => {
  await openInspection({ allowed_actions: [] });

  expect(screen.queryByLabelText('Diameter')).toBeNull();
});
