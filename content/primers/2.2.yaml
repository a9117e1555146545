summary: A threat vector is the route that one attack takes, and the attack surface is every route that is open. This objective covers routes through technology, through suppliers and through people.
sections:
  - heading: Things that are delivered
    body:
      - Email, texts, chat and calls all let a stranger reach an employee under a false name, since display names and caller ID are easy to fake.
      - Files carry macros or hide a program behind a double extension. Images can hold scripts (SVG) or links (QR codes).
      - Removable media skips the network, so it can reach disconnected (air-gapped) systems, and leaving drives for people to find is called baiting. Turning off AutoRun keeps inserted media from starting a program.
  - heading: Things that are left open
    body:
      - Other vectors need no victim to act. Attackers scan for open service ports such as remote desktop (RDP), for default credentials and for unsupported systems that will never be patched. Installed clients add code to every endpoint, while agentless tools concentrate credentials on one server.
      - Open Wi-Fi, rogue access points, wall jacks without 802.1X authentication and discoverable Bluetooth expose a network to anyone nearby. From a wall jack, specially tagged frames can even reach another network segment, which is called VLAN hopping.
  - heading: Companies that you trust
    body:
      - A supply chain attack compromises a vendor, a supplier or a managed service provider (MSP) in order to reach its customers. An MSP is especially attractive because it holds privileged access to many networks.
  - heading: People
    body:
      - Social engineering persuades instead of breaking in, usually with authority or urgency. Phishing is a deceptive message that seeks a click, a password or a payment.
      - Impersonation borrows an identity, and pretexting invents a reason for the request. Business email compromise uses a trusted mailbox to redirect payments, with no malware to detect. Disinformation is spread knowingly and misinformation in good faith.
      - The common defense is to verify through a channel that you already trust.
contrasts:
  - heading: Which kind of phishing?
    terms:
      - term: Smishing
        cue: It arrives by text message.
      - term: Vishing
        cue: It happens on a voice call.
      - term: Spear phishing
        cue: It is tailored to a chosen person or group.
      - term: Whaling
        cue: Its target is a senior executive.
  - heading: How did the victim reach the bad site?
    terms:
      - term: Typosquatting
        cue: By mistyping the address.
      - term: Pharming
        cue: By typing the right address, which resolved to a fake.
      - term: Watering hole
        cue: By visiting a real, familiar site that was compromised.
      - term: Brand impersonation
        cue: By trusting a copied name and logo.
  - heading: Which Bluetooth attack?
    terms:
      - term: Bluejacking
        cue: Sends unwanted messages.
      - term: Bluesnarfing
        cue: Takes data from the device.
sources:
  - MITRE ATT&CK T1566
  - MITRE ATT&CK T1195
  - MITRE ATT&CK T1656
