import { StyleSheet } from 'react-native';

// On a phone, a content-sized view with a growing child fills all the space that is available
// (Yoga's StretchFlexBasis erratum). A browser does not do this, so its tests cannot catch it.
type Sizing = 'exact' | 'content' | 'unbounded';

function getLayoutStyle({ type, props }) {
  const style = StyleSheet.flatten(props.style);
  // The mocks of these two components omit the default styles of the real ones.
  if (type === 'KeyboardProvider') return { flex: 1 };
  if (type !== 'RCTScrollView') return { ...style };
  return { flexGrow: 1, flexDirection: props.horizontal ? 'row' : 'column', ...style };
}

function getMainAxis(node) {
  return getLayoutStyle(node).flexDirection?.startsWith('row') ? 'width' : 'height';
}

function isGrowing(node) {
  const { flex, flexGrow = flex, position } = getLayoutStyle(node);
  return flexGrow > 0 && position !== 'absolute';
}

function getSizing(node, axis, parent, parentSizing: Sizing): Sizing {
  const style = getLayoutStyle(node);
  const edges = axis === 'width' ? [style.left, style.right] : [style.top, style.bottom];
  if (node.type === 'Modal' || style[axis] !== undefined || style.aspectRatio) return 'exact';
  if (style.position === 'absolute') return edges.includes(undefined) ? 'content' : 'exact';
  if (axis === getMainAxis(parent)) {
    if (parent.type === 'RCTScrollView') return 'unbounded';
    if (isGrowing(node)) return parentSizing;
  } else if ((style.alignSelf ?? getLayoutStyle(parent).alignItems ?? 'stretch') === 'stretch') {
    return parentSizing;
  }
  return parentSizing === 'unbounded' ? 'unbounded' : 'content';
}

function getChildViews(node) {
  return (node.children ?? []).filter((child) => typeof child !== 'string');
}

function getText(node): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join(' ');
}

function isStretched(node, sizing, parentAxis) {
  const axis = getMainAxis(node);
  // Yoga grows no child while it measures a flex basis with an exact cross size.
  if (axis === parentAxis && sizing[axis === 'width' ? 'height' : 'width'] === 'exact')
    return false;
  return sizing[axis] === 'content' && getChildViews(node).some(isGrowing);
}

/** Names each view under `node`, a result of `toJSON()`, that only a phone would stretch. */
export function findStretchedViews(node, sizing = { width: 'exact', height: 'exact' }): string[] {
  return getChildViews(node).flatMap((child) => {
    const childSizing = {
      width: getSizing(child, 'width', node, sizing.width),
      height: getSizing(child, 'height', node, sizing.height),
    };
    return isStretched(child, childSizing, getMainAxis(node))
      ? `${getMainAxis(child)}: ${getText(child)}`
      : findStretchedViews(child, childSizing);
  });
}
