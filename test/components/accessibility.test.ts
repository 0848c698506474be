import {
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {tourTheApp} from '../support/tour';

const controls = [];
const drawings = [];

const isControl = ({type, props}) =>
  typeof type === 'string' &&
  (props.onClick !== undefined || type === 'TextInput');

function describeControl(node) {
  const {props} = node;
  return {
    role:
      node.type === 'TextInput'
        ? 'textbox'
        : (props.role ?? props.accessibilityRole),
    name:
      props['aria-label'] ??
      props.accessibilityLabel ??
      within(node).queryAllByText(/\S/)[0]?.props.children,
    checked: props.accessibilityState?.checked,
  };
}

/** A drawing inside a labelled control or picture is described by that label. */
function isDescribed(node) {
  return (
    node !== null &&
    (Boolean(node.props['aria-label']) || isDescribed(node.parent))
  );
}

function spokenNodes(matches) {
  return screen.UNSAFE_root.findAll(matches).filter(
    node => !isHiddenFromAccessibility(node),
  );
}

beforeAll(async () => {
  jest.useFakeTimers();
  await renderApp();
  await tourTheApp(() => {
    controls.push(...spokenNodes(isControl).map(describeControl));
    drawings.push(
      ...spokenNodes(({type}) => type === 'RNSVGSvgView').map(isDescribed),
    );
  });
});

test('the tour meets controls to check', () => {
  expect(controls.length).toBeGreaterThan(100);
});

test('every control has a role', () => {
  expect(controls.filter(({role}) => !role)).toEqual([]);
});

test('every control has a name', () => {
  expect(controls.filter(({name}) => !name)).toEqual([]);
});

test('every choice says whether it is chosen', () => {
  const choices = controls.filter(({role}) =>
    ['checkbox', 'radio', 'switch'].includes(role),
  );
  expect(choices.filter(({checked}) => checked === undefined)).toEqual([]);
});

test('every drawing has a description', () => {
  expect(new Set(drawings)).toEqual(new Set([true]));
});
