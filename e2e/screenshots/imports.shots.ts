import { chooseImportFile } from '../support/import-file';
import { captureScreen } from './capture';

const getParams = () => Promise.resolve({ type: 'items' });

captureScreen('Imports');
captureScreen('Imports', { variant: 'start', getParams });
captureScreen('Imports', {
  variant: 'checked',
  getParams,
  prepare: (phone) =>
    chooseImportFile(
      phone,
      'fasteners.csv',
      'Part no;Description;UoM;Unit cost;Drawer\nW-08;Washer M8;ea;0,02;4\nW-10;Washer M10;ea;0,03;5\n',
    ),
});
captureScreen('Imports', {
  variant: 'problems',
  getParams,
  prepare: (phone) =>
    chooseImportFile(
      phone,
      'fasteners.csv',
      'SKU;Name;Cost\nW-08;Washer M8;1,250\nW-10;Washer M10;n/a\nW-12;Washer M12;2\nW-12;Washer M12;2\n',
    ),
});
captureScreen('Imports', {
  variant: 'encoding',
  getParams,
  prepare: (phone) =>
    chooseImportFile(phone, 'fasteners.csv', Buffer.from('SKU;Name\nS-08;Schraube für Holz\n', 'latin1')),
});
