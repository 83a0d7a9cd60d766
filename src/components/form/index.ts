export {
  FormDateField,
  FormDecimalField,
  FormOptionField,
  FormReferenceField,
  FormStepper,
  FormSwitch,
  FormTextField,
} from './fields';
export { FormError, FormScreen } from './form-screen';
export { ReasonSheet } from './reason-sheet';
export { removeWithUndo } from './remove-with-undo';
export { markFormSaved, showRequestError, useSubmit } from './use-submit';
