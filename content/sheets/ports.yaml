title: Ports and protocols
summary: The default ports that the exam expects you to know, with the secure replacement for each cleartext protocol.
groups:
  - heading: Remote access
    source: Debian netbase services list
    rows:
      - term: SSH
        value: TCP 22
        detail: An encrypted command line. It replaces Telnet.
      - term: Telnet
        value: TCP 23
        detail: A command line that sends everything, passwords included, in cleartext. Use SSH.
      - term: RDP
        value: TCP 3389
        detail: The Windows remote desktop. It is encrypted, but keep it behind a VPN or gateway.

  - heading: Files
    source: Debian netbase services list
    rows:
      - term: FTP
        value: TCP 20, 21
        detail: Cleartext transfer, with commands on 21 and active-mode data on 20. Use SFTP or FTPS.
      - term: SFTP and SCP
        value: TCP 22
        detail: File transfer inside SSH, so one firewall port is enough.
      - term: TFTP
        value: UDP 69
        detail: Bare transfer for boot images and device configurations, with no sign-in or encryption. Use SFTP or SCP where the device allows.
      - term: NetBIOS
        value: UDP 137, 138; TCP 139
        detail: Legacy Windows naming and file sessions. Turn it off where nothing needs it.
      - term: SMB
        value: TCP 445
        detail: Windows file and printer sharing. Block it at the perimeter and disable version 1.
      - term: FTPS
        value: TCP 989, 990
        detail: FTP inside TLS from the start, with commands on 990 and data on 989. The explicit form begins on 21 and upgrades.

  - heading: Web and name lookup
    source: Debian netbase services list
    rows:
      - term: DNS
        value: UDP/TCP 53
        detail: Most lookups use UDP, and zone transfers use TCP. DNSSEC signs answers on the same port without hiding them.
      - term: HTTP
        value: TCP 80
        detail: Cleartext web traffic. Use HTTPS.
      - term: HTTPS
        value: TCP 443
        detail: Web traffic inside TLS. TLS VPNs and DNS over HTTPS share this port.
      - term: DNS over TLS
        value: TCP 853
        detail: Encrypts lookups between a client and its resolver.

  - heading: Email
    source: Debian netbase services list
    rows:
      - term: SMTP
        value: TCP 25
        detail: Relays mail between servers, in cleartext unless STARTTLS upgrades the session.
      - term: POP3
        value: TCP 110
        detail: Downloads mail, in cleartext by default. Use 995.
      - term: IMAP
        value: TCP 143
        detail: Reads mail kept on the server, in cleartext by default. Use 993.
      - term: SMTPS
        value: TCP 465
        detail: A client sends mail inside TLS from the first byte.
      - term: SMTP submission
        value: TCP 587
        detail: A client upgrades with STARTTLS, signs in and sends mail.
      - term: IMAPS
        value: TCP 993
        detail: IMAP inside TLS.
      - term: POP3S
        value: TCP 995
        detail: POP3 inside TLS.

  - heading: Authentication and directories
    source: Debian netbase services list
    rows:
      - term: TACACS+
        value: TCP 49
        detail: AAA for the administrators of network devices, with authorization for each command.
      - term: Kerberos
        value: UDP/TCP 88
        detail: Ticket-based sign-in, as in Active Directory. It fails when clocks drift apart.
      - term: LDAP
        value: TCP 389
        detail: Directory queries. A simple bind exposes the password unless TLS is started first. Use LDAPS.
      - term: LDAPS
        value: TCP 636
        detail: LDAP inside TLS.
      - term: RADIUS
        value: UDP 1812, 1813
        detail: AAA for Wi-Fi, VPN and 802.1X, with authentication on 1812 and accounting on 1813.

  - heading: Running the network
    source: Debian netbase services list
    rows:
      - term: DHCP
        value: UDP 67, 68
        detail: Assigns addresses, with the server on 67 and the client on 68. DHCP snooping blocks rogue servers.
      - term: NTP
        value: UDP 123
        detail: Keeps clocks in step, so that logs from different systems line up.
      - term: SNMP
        value: UDP 161, 162
        detail: Polls go to 161 and traps to 162. Versions 1 and 2c are cleartext, and SNMPv3 adds authentication and encryption on the same ports.
      - term: BGP
        value: TCP 179
        detail: Exchanges routes between the networks that make up the internet.
      - term: Syslog
        value: UDP 514
        detail: Forwards logs in cleartext, with no guarantee of delivery. Use 6514.
      - term: Syslog over TLS
        value: TCP 6514
        detail: Forwards logs over an encrypted, authenticated connection.

  - heading: Tunnels and calls
    source: Debian netbase services list
    rows:
      - term: IKE
        value: UDP 500
        detail: Authenticates IPsec peers and agrees on their keys.
      - term: IPsec NAT traversal
        value: UDP 4500
        detail: Wraps ESP, which has no ports of its own, in UDP so that it can cross NAT.
      - term: L2TP
        value: UDP 1701
        detail: A tunnel with no encryption. Run it inside IPsec.
      - term: SIP
        value: UDP/TCP 5060
        detail: Sets up voice and video calls in cleartext. Use 5061.
      - term: SIP over TLS
        value: TCP 5061
        detail: Protects call setup only. The audio needs SRTP in place of RTP.

  - heading: Databases
    source: Debian netbase services list
    rows:
      - term: Microsoft SQL Server
        value: TCP 1433
        detail: Like every database port, it should be reachable only from the application tier.
      - term: MySQL
        value: TCP 3306
        detail: Common behind websites. Seeing it in an external scan is a finding.
      - term: PostgreSQL
        value: TCP 5432
        detail: TLS is negotiated on the same port, so the number alone does not show encryption.
