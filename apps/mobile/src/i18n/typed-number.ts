export { asTyped, typedNumber } from '@taxi/domain/common/typed-number';
