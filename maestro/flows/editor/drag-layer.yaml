name: Dragging a layer adds an undo step
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- runFlow: ../_shared/start-text-design.yaml
# A reopened draft has no undo steps.
- tapOn: Close editor
- tapOn:
    id: create-draft-continue
- assertVisible:
    text: Undo
    enabled: false
- swipe:
    from:
      id: editor-canvas-layer
    direction: DOWN
- assertVisible:
    text: Undo
    enabled: true
