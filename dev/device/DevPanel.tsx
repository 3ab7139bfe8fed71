import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { DEFAULT_THEME } from '../../src/theme/themes';
import { listControlGroups, type ControlButton } from '../controls/controlGroups';
import type { DevControls } from '../controls/devControls';

function PanelButton({ label, isSelected, runAction }: ControlButton) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => runAction()}
      style={({ pressed }) => [styles.button, (pressed || isSelected) && styles.activeButton]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

/** A handle at the right edge of the screen, which opens the dev controls above the app. */
export function DevPanel({ controls }: { controls: DevControls }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  // The groups are derived from the settings.
  useStore(controls.settings);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open dev controls"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
      <Modal visible={isOpen} transparent animationType="slide" onRequestClose={closePanel}>
        <Pressable
          role="button"
          aria-label="Close dev controls"
          onPress={closePanel}
          style={styles.backdrop}
        />
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {listControlGroups(controls).map(({ title, buttons }) => (
            <View key={title} style={styles.group}>
              <Text style={styles.title}>{title}</Text>
              {buttons.map((button) => (
                <PanelButton key={button.label} {...button} />
              ))}
            </View>
          ))}
        </ScrollView>
      </Modal>
    </>
  );
}

const { accent, container, containerRaised, foreground, mutedForeground } = DEFAULT_THEME.colors;

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 2,
    width: 6,
    height: 56,
    borderRadius: 3,
    backgroundColor: accent,
  },
  backdrop: { flex: 1 },
  panel: { flex: 2, backgroundColor: container },
  content: { gap: 16, padding: 20, paddingBottom: 56 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%', color: mutedForeground },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: containerRaised,
    backgroundColor: containerRaised,
  },
  activeButton: { borderColor: accent },
  label: { color: foreground },
});
