import { CommonActions } from '@react-navigation/native';
import { useRef } from 'react';

import { useStores } from '../contexts/AppContext';
import type { Item } from '../types/item';
import type { ShotTemplate } from '../types/preferences';
import { getDefaultTemplate } from '../utils/defaultPreferences';
import { createItem } from '../utils/item';
import { useFeedback } from './useFeedback';
import { useItemCapGate } from './useItemCapGate';
import { useProGate } from './useProGate';
import { useRootNavigation } from './useRootNavigation';

type ItemScreenName = 'ItemDetail' | 'Camera';

export function useNewItem() {
  const navigation = useRootNavigation();
  const { entitlementStore, itemStore, preferencesStore } = useStores();
  const { showError } = useFeedback();
  const runWithinItemCap = useItemCapGate();
  const runWithPro = useProGate();
  const isStartingRef = useRef(false);

  /** Saves a new item, and replaces everything above the Rail with its `screenNames`. */
  async function createAndOpenItem(template: ShotTemplate, screenNames: ItemScreenName[]) {
    const item = createItem(template, preferencesStore.getState().preferences.settings.unit);
    try {
      await itemStore.getState().addItem(item);
    } catch (error) {
      showError(error);
      return;
    }
    const itemRoutes = screenNames.map((name) => ({ name, params: { itemId: item.id } }));
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({
        index: itemRoutes.length,
        // Reusing the Rail's key keeps it mounted, with its scroll position.
        routes: [{ name: 'Rail', key: routes[0]?.key }, ...itemRoutes],
      }),
    );
  }

  /** Ignores a second tap, which would pass the cap check while the first item is being saved. */
  async function runStartAction(action: () => void | Promise<void>): Promise<void> {
    if (isStartingRef.current || !navigation.isFocused()) {
      return;
    }
    isStartingRef.current = true;
    await runWithinItemCap(action).catch(showError);
    isStartingRef.current = false;
  }

  function startNewItem(): Promise<void> {
    return runStartAction(() => {
      const { isPro } = entitlementStore.getState().entitlement;
      const hasChoice = isPro && preferencesStore.getState().preferences.templates.length > 0;
      return hasChoice
        ? navigation.navigate('TemplatePicker')
        : createAndOpenItem(getDefaultTemplate(), ['ItemDetail']);
    });
  }

  function startItemFromTemplate(
    template: ShotTemplate,
    screenNames: ItemScreenName[] = ['ItemDetail'],
  ): Promise<void> {
    const createFromTemplate = () => createAndOpenItem(template, screenNames);
    return runStartAction(
      template.builtIn ? createFromTemplate : () => runWithPro('templates', createFromTemplate),
    );
  }

  function startNextItem(previousItem: Item): Promise<void> {
    const { templates } = preferencesStore.getState().preferences;
    const template = templates.find(({ id }) => id === previousItem.templateId);
    return startItemFromTemplate(template ?? getDefaultTemplate(), ['ItemDetail', 'Camera']);
  }

  return { startNewItem, startItemFromTemplate, startNextItem };
}
