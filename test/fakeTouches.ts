// Stands in for a phone's choice of who gets a touch, which Jest knows nothing of.
import { Platform, StyleSheet } from 'react-native';

const pointerEventsOf = (style) => StyleSheet.flatten(style)?.pointerEvents;

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

/** Whether every view around it lets a touch through to its children. */
export const isTouchable = (view) =>
    ancestorsOf(view)
        .flatMap(({ props }) => [props.style, props.contentContainerStyle].map(pointerEventsOf))
        .every((mode) => mode !== 'none' && mode !== 'box-only');

/**
 * On iOS a touch that the content turns away goes to a wrapper outside the view that scrolls
 * (RCTScrollViewComponentView.mm). On Android it falls to that view itself (ReactViewGroup.kt).
 */
export const isDraggable = (scrollView) =>
    isTouchable(scrollView) &&
    (Platform.OS === 'android' ||
        pointerEventsOf(scrollView.props.contentContainerStyle) !== 'none');
