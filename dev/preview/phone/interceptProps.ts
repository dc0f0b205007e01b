import type {ComponentType, ReactNode, Ref} from 'react';

interface ForwardRefComponent<Props> {
  render(props: Props, ref: Ref<unknown>): ReactNode;
}

/**
 * Passes the props of every instance of a react-native-web primitive through `useProps`,
 * so that the preview can emulate a native behavior that the web implementation lacks.
 */
export function interceptProps<Props>(
  component: ComponentType<Props>,
  useProps: (props: Props) => Props,
): void {
  const target = component as unknown as ForwardRefComponent<Props>;
  const {render} = target;
  target.render = function useRender(props, ref) {
    return render(useProps(props), ref);
  };
}
