summary: This objective is about choosing a network control and putting it where it can work. Ask what each device can see, and what happens when it fails.
sections:
  - heading: Zones and placement
    body:
      - Group systems by trust and filter between the groups. Public servers go in a screened subnet, a buffer between the internet and the internal network, and their databases go further in.
      - An inline device can block traffic; one fed by a tap or mirror port sees only a copy. When an inline device breaks, it either fails open and passes everything, or fails closed and passes nothing.
  - heading: Appliances
    body:
      - An intrusion detection system (IDS) alerts and an intrusion prevention system (IPS) blocks, using signatures for known attacks or anomalies for new ones.
      - A forward proxy acts for your users, and a reverse proxy for your servers. A load balancer spreads requests across servers that pass its health checks. A jump server is the one route that administrators take into a protected zone.
  - heading: Getting onto the network
    body:
      - With 802.1X, a switch port stays closed until the device proves its identity. The device is the supplicant, the switch is the authenticator, and a RADIUS server decides. EAP carries the proof. EAP-TLS uses certificates on both sides, while PEAP protects a password inside a tunnel.
  - heading: Crossing untrusted networks
    body:
      - A site-to-site VPN joins networks, and a remote access VPN joins one device; a split tunnel lets its internet traffic skip your controls.
      - IPsec negotiates keys with IKE on UDP 500 and encrypts with ESP, wrapping the whole packet in tunnel mode. TLS VPNs use TCP 443, which few networks block.
      - Keep SSH (22) and RDP (3389) off the open internet. SD-WAN steers branch traffic across several links, and SASE adds security delivered from the cloud.
contrasts:
  - heading: Which firewall?
    terms:
      - term: Layer 4
        cue: Sees addresses, ports and connection state.
      - term: NGFW
        cue: Recognizes applications and users on any port.
      - term: WAF
        cue: Reads HTTP requests to protect a website.
      - term: UTM
        cue: Many protections in one box for a small site.
  - heading: Open or closed?
    terms:
      - term: Fail-open
        cue: An outage would be worse than exposure.
      - term: Fail-closed
        cue: Exposure would be worse than an outage.
  - heading: Which part of IPsec?
    terms:
      - term: IKE
        cue: Agrees on keys; moves to UDP 4500 behind NAT.
      - term: ESP
        cue: Encrypts and authenticates; IP protocol 50.
      - term: AH
        cue: Authenticates only, and fails across NAT.
sources:
  - NIST SP 800-41 Rev. 1, section 2.1
  - NIST SP 800-94, section 4.2.2
  - NIST SP 800-77 Rev. 1, section 4.1
