// One namespace per area, in alphabetical order.
export { default as common } from './common.json';
export { default as errors } from './errors.json';
export { default as management } from './management.json';
export { default as mustRead } from './mustRead.json';
export { default as navigation } from './navigation.json';
