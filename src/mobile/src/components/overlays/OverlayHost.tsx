import { Fragment, type ReactNode, useEffect } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Window } from '../Window'
import { useOverlays } from './overlays'
import { Toast } from './Toast'

/** Shows the topmost sheet or dialog. Those under it keep their state, out of sight. */
export function OverlayHost(): ReactNode {
  const { store } = useOverlays()
  const { layers, questions, modal } = useStore(store)
  const top = layers.at(-1)

  // The error screen takes an open modal away, and iOS then never reports that it has left.
  useEffect(() => () => store.setState({ modal: 'hidden' }), [store])

  return (
    <>
      {questions.map(({ id, content }) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={top?.title}
        visible={top !== undefined && modal !== 'leaving'}
        onShow={() => store.setState({ modal: 'shown' })}
        onDismiss={() => store.setState({ modal: 'hidden' })}
        onRequestClose={() => top?.onClose()}
      >
        <Window ground="scrim">
          {layers.map((layer) => (
            <View
              key={layer.id}
              onAccessibilityEscape={layer.onClose}
              style={layer === top ? styles.top : styles.covered}
            >
              {layer.content}
            </View>
          ))}
          <Toast place="overlay" />
        </Window>
      </Modal>
    </>
  )
}

const styles = StyleSheet.create({ top: { flex: 1 }, covered: { display: 'none' } })
