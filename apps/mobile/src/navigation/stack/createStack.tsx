import {
  createNavigatorFactory,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type StackNavigationState,
  StackRouter,
  type StaticConfig,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StackCard } from './StackCard';

type NoOptions = Record<string, never>;
type State = StackNavigationState<ParamListBase>;
type StackProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  State,
  NoOptions,
  NoOptions,
  unknown
>;

/** Screens that slide in over one another. Covered ones stay mounted and keep their place. */
function Stack(props: StackProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  const goBack = (): void => navigation.goBack();
  return render(
    <View className="flex-1 overflow-hidden web:overflow-clip">
      {state.routes.map(({ key }, index) => (
        <StackCard key={key} depth={state.index - index} onBack={index > 0 ? goBack : undefined}>
          {descriptors[key]?.render()}
        </StackCard>
      ))}
    </View>,
  );
}

interface StackTypeBag<ParamList extends ParamListBase> {
  ParamList: ParamList;
  NavigatorID: string | undefined;
  State: StackNavigationState<ParamList>;
  ScreenOptions: NoOptions;
  EventMap: NoOptions;
  NavigationList: { [Name in keyof ParamList]: NavigationProp<ParamList, Name> };
  Navigator: typeof Stack;
}

export function createStack<
  const ParamList extends ParamListBase,
  const TypeBag extends NavigatorTypeBagBase = StackTypeBag<ParamList>,
  const Config extends StaticConfig<TypeBag> = StaticConfig<TypeBag>,
>(config: Config): TypedNavigator<TypeBag, Config> {
  const create: (config: Config) => TypedNavigator<TypeBag, Config> = createNavigatorFactory(Stack);
  return create(config);
}
