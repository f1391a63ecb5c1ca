import { countText, type AtcvetNode, type AtcvetTree } from '@vdr/catalogue';
import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { useAtcvetTree } from '@/data/catalogue/queries';
import { tabNames } from '@/messages/common';
import { atcvetMessages, medicinesText } from '@/messages/search';

import { Button } from '../kit/button';
import { Icon } from '../kit/icon';
import { ChevronDown, ChevronRight, Pill } from '../kit/icons';
import { List } from '../kit/list';
import { Text } from '../kit/text';
import { Unread } from '../shell/problems';
import { go } from '../shell/routes';
import { Screen } from '../shell/screen';
import { useCramped } from '../theme/theme';

const INDENT = 12;

interface Line {
  /** An open branch gets a second line that lists its medicines, so that those classed above a leaf are reachable. */
  kind: 'node' | 'medicines';
  node: AtcvetNode;
  depth: number;
}

function linesUnder(tree: AtcvetTree, open: ReadonlySet<string>, code: string | null = null, depth = 0): Line[] {
  return tree.children(code).flatMap((node): Line[] => {
    if (!open.has(node.code)) return [{ kind: 'node', node, depth }];
    const medicines: Line[] = node.count > 0 ? [{ kind: 'medicines', node, depth: depth + 1 }] : [];
    return [{ kind: 'node', node, depth }, ...medicines, ...linesUnder(tree, open, node.code, depth + 1)];
  });
}

function NodeRow({ node, expanded, onPress }: { node: AtcvetNode; expanded: boolean; onPress: () => void }) {
  const cramped = useCramped();
  const label = node.label !== node.code && node.label;
  return (
    <Pressable
      role="button"
      accessibilityHint={medicinesText(node.count)}
      aria-expanded={node.hasChildren ? expanded : undefined}
      onPress={onPress}
      className="min-h-12 justify-center py-2 pl-3 pr-4 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <Icon icon={node.hasChildren ? (expanded ? ChevronDown : ChevronRight) : Pill} size={16} />
        <Text variant="figure" colour={node.count > 0 ? 'brand' : 'muted'} className="min-w-0 flex-1">
          {node.code}
        </Text>
        <Text variant="figureSmall" colour="muted">
          {countText(node.count)}
        </Text>
      </View>
      {label ? (
        <Text variant="small" className={cramped ? '' : 'pl-6'}>
          {label}
        </Text>
      ) : null}
    </Pressable>
  );
}

function Tree({ tree }: { tree: AtcvetTree }) {
  const [open, setOpen] = useState<ReadonlySet<string>>(new Set());
  const indent = useCramped() ? INDENT / 3 : INDENT;
  const lines = useMemo(() => linesUnder(tree, open), [tree, open]);

  function press({ code, hasChildren }: AtcvetNode) {
    if (!hasChildren) return go.atcvetGroup(code);
    const next = new Set(open);
    if (!next.delete(code)) next.add(code);
    setOpen(next);
  }

  return (
    <List
      data={lines}
      keyExtractor={({ kind, node }) => `${kind}-${node.code}`}
      getItemType={({ kind }) => kind}
      renderItem={({ item: { kind, node, depth } }) => (
        <View className="border-b border-divider bg-card" style={{ paddingLeft: depth * indent }}>
          {kind === 'node' ? (
            <NodeRow node={node} expanded={open.has(node.code)} onPress={() => press(node)} />
          ) : (
            <Button
              kind="link"
              label={atcvetMessages.showAll(node.count, node.code)}
              onPress={() => go.atcvetGroup(node.code)}
              className="ml-1 self-start"
            />
          )}
        </View>
      )}
    />
  );
}

export function AtcvetScreen() {
  const read = useAtcvetTree();
  return (
    <Screen title={tabNames.atcvet} kind="tab">
      {read.data ? <Tree tree={read.data} /> : <Unread query={read} />}
    </Screen>
  );
}
