summary: This objective is about adjusting the defenses that an enterprise already owns. Expect to read rules, choose ports and match a tool to a gap.
sections:
  - heading: Firewalls and sensors
    body:
      - Rules are read from the top, and the first match wins, so specific rules go above general ones. Traffic that matches no rule is dropped, which is called implicit deny. Public servers belong in a screened subnet, firewalled from both the internet and the LAN.
      - An IDS alerts, and an IPS can also block. Both use signatures for known attacks and departures from a baseline for new ones, and need TLS inspection to see inside encrypted traffic.
  - heading: Secure protocols
    body:
      - Learn each cleartext protocol with its replacement. Telnet (23) gives way to SSH (22), HTTP (80) to HTTPS (443), and FTP (20 and 21) to SFTP (22) or FTPS (990 when implicit).
      - LDAP moves from 389 to 636, IMAP from 143 to 993, and POP3 from 110 to 995. Servers relay mail on 25, while clients submit it on 587 or 465.
      - Keep SMB (445), RDP (3389) and databases (1433, 3306) off the internet. SRTP protects calls, and DNSSEC signs DNS records.
  - heading: Filtering web and mail
    body:
      - A forward proxy filters browsing in one place, while an agent follows the laptop home. Categories describe a site's subject, and reputation describes its history. DNS filtering blocks whole domains, and URL filtering can block one page. A secure email gateway screens messages before delivery, helped by three DNS-based checks called SPF, DKIM and DMARC.
  - heading: Hosts and users
    body:
      - Group Policy pushes settings to Windows domain members, and SELinux confines Linux processes with mandatory labels. NAC checks a device's health before admitting it and sends failures to a remediation network. DLP stops classified data from leaving.
contrasts:
  - heading: Which email check?
    terms:
      - term: SPF
        cue: Lists the servers that may send for a domain.
      - term: DKIM
        cue: Signs the message with a domain's key.
      - term: DMARC
        cue: Requires alignment with the From address and sets the policy for failures.
  - heading: Which detector?
    terms:
      - term: FIM
        cue: A file's hash has changed.
      - term: EDR
        cue: Records and responds to behavior on endpoints.
      - term: XDR
        cue: Adds email, network and cloud signals.
      - term: UBA
        cue: An account acts unlike itself or its peers.
  - heading: SFTP or FTPS?
    terms:
      - term: SFTP
        cue: Runs inside SSH, on one port.
      - term: FTPS
        cue: FTP with TLS and separate data ports.
sources:
  - NIST SP 800-41 Rev. 1, section 3.1
  - NIST SP 800-177 Rev. 1, section 4.6
