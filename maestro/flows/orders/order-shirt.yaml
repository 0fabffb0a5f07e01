name: A new user designs a shirt and pays for it
appId: com.inkloom.app
---
- runFlow: ../_shared/sign-up.yaml
- runFlow: ../_shared/start-text-design.yaml
- runFlow: ../_shared/publish-design.yaml
- tapOn:
    id: design-button-order
- scrollUntilVisible:
    element:
      id: checkout-size-M
    centerElement: true
- tapOn:
    id: checkout-size-M
- tapOn:
    id: checkout-button-continue

- tapOn:
    id: checkout-button-country
- tapOn:
    id: checkout-input-search
- inputText: United States
- tapOn:
    id: checkout-choice-US
- tapOn:
    id: checkout-input-name
- inputText: Robin Aldery
- pressKey: Enter
- inputText: 418 Alder Row
- pressKey: Enter
- inputText: 3B
- pressKey: Enter
- inputText: Portland
- pressKey: Enter
- inputText: Oregon
- pressKey: Enter
- inputText: '97205'
- tapOn:
    id: checkout-button-address

# The development gateway accepts this card. A complete field passes the focus to the next.
- tapOn:
    id: checkout-input-number
- inputText: '4242424242424242'
- inputText: 08${(new Date().getFullYear() + 2) % 100}
- inputText: '123'
- tapOn:
    id: checkout-button-pay
- assertVisible: Order again
