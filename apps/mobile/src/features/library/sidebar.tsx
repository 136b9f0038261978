import { type Facet, live, type Scope } from '@reader/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scopeKey } from '@/services/routes/shelf-scope';
import {
  Icon,
  IconButton,
  type IconName,
  Overlay,
  radii,
  Text,
  themedStyles,
  TOUCH_TARGET,
  Touchable,
  type TouchableProps,
  useTransition,
} from '@/ui';
import { indentOf } from '@/ui/indent';
import * as strings from '@/ui/strings';
import { createFolder } from './folder-actions';
import { FolderMenu } from './folder-menu';
import { GROUP_ICONS, type SidebarRow, sidebarRows } from './sidebar-rows';
import type { Shelf } from './use-shelf';

const { groups, folders: folderWords } = strings.library;

export const SIDEBAR_WIDTH = 300;

interface Props {
  shelf: Shelf;
  onChoose(scope: Scope): void;
}

export function Sidebar({ shelf: { books, folders, scope }, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState<Facet | null>(scope.kind === 'facet' ? scope.facet : null);
  const [menuFolderId, setMenuFolderId] = useState('');
  const menuFolder = live(folders[menuFolderId]);
  const rows = useMemo(() => sidebarRows({ books, folders }, open), [books, folders, open]);

  function renderRow({ item: row }: { item: SidebarRow }): ReactElement {
    switch (row.kind) {
      case 'divider':
        return <View style={styles.divider} />;
      case 'none':
        return (
          <Text tone="muted" style={styles.none}>
            {groups.none}
          </Text>
        );
      case 'folders':
        return (
          <View style={[styles.row, styles.heading]}>
            <Text role="heading" variant="section" tone="muted" style={styles.label}>
              {folderWords.title}
            </Text>
            <IconButton
              icon="add"
              tone="accentText"
              label={folderWords.create}
              onPress={() => void createFolder(null)}
            />
          </View>
        );
      case 'facet': {
        const isOpen = row.facet === open;
        return (
          <Entry
            icon={GROUP_ICONS[row.facet]}
            label={groups.names[row.facet]}
            aria-expanded={isOpen}
            onPress={() => setOpen(isOpen ? null : row.facet)}
          >
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
          </Entry>
        );
      }
      case 'scope': {
        const { folder } = row;
        const chosen = row.key === scopeKey(scope);
        const showMenu = folder && (() => setMenuFolderId(folder.id));
        return (
          <View style={[styles.row, indentOf(row.depth), chosen && styles.chosen]}>
            <Entry
              icon={row.icon}
              label={row.label}
              chosen={chosen}
              onPress={() => onChoose(row.scope)}
              onLongPress={showMenu}
            >
              <Text variant="caption" tone={chosen ? 'accentText' : 'muted'}>
                {row.count}
              </Text>
            </Entry>
            {showMenu && (
              <IconButton
                icon="ellipsis-vertical"
                size={16}
                tone="muted"
                label={folderWords.menu(row.label)}
                onPress={showMenu}
              />
            )}
          </View>
        );
      }
    }
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {menuFolder && <FolderMenu folder={menuFolder} onClose={() => setMenuFolderId('')} />}
    </>
  );
}

interface EntryProps extends TouchableProps {
  icon?: IconName;
  label: string;
  chosen?: boolean;
  children: ReactElement;
}

function Entry({ icon, label, chosen, children, ...rest }: EntryProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityState={{ selected: chosen }} style={styles.entry} {...rest}>
      {icon && <Icon name={icon} size={20} tone={chosen ? 'accentText' : 'muted'} />}
      <Text tone={chosen ? 'accentText' : 'text'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

/** The sidebar on a phone. */
export function SidebarDrawer({ onClose, ...props }: Props & { onClose(): void }): ReactElement {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const translateX = useTransition(true, 220).interpolate({ inputRange: [0, 1], outputRange: [-SIDEBAR_WIDTH, 0] });
  return (
    <Overlay label={groups.title} onClose={onClose}>
      <Animated.View
        style={[
          styles.drawer,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, transform: [{ translateX }] },
        ]}
      >
        <View style={[styles.row, styles.drawerBar]}>
          <Text role="heading" variant="panelTitle" style={styles.label}>
            {groups.title}
          </Text>
          <IconButton icon="close" tone="muted" label={strings.common.close} onPress={onClose} />
        </View>
        <Sidebar {...props} />
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  drawer: {
    flex: 1,
    width: SIDEBAR_WIDTH,
    maxWidth: '86%',
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.background,
  },
  drawerBar: { minHeight: 56, paddingLeft: 20, paddingRight: 8 },
  list: { paddingHorizontal: 8, paddingBottom: 16 },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  chosen: { backgroundColor: colours.accentTint },
  entry: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: { flex: 1 },
  divider: { height: 1, marginVertical: 8, backgroundColor: colours.border },
  heading: { marginTop: 8, paddingLeft: 12, borderTopWidth: 1, borderColor: colours.border, borderRadius: 0 },
  none: { paddingLeft: 44, paddingVertical: 8 },
}));
