- id: x-cloud-responsibility-matrix
  title: Complete a responsibility matrix
  objective: "3.1"
  type: table
  prompt: Your company runs its own inventory application on rented VMs (IaaS), deploys its own booking code to a managed runtime (PaaS) and subscribes to a webmail service (SaaS). Record who is responsible for each task.
  columns: [Inventory (IaaS), Booking (PaaS), Webmail (SaaS)]
  rows:
    - label: Patch the OS that the application runs on
      cells:
        - answer: Customer
          wrong: [Provider]
          note: With rented VMs, the provider's duty stops at the hypervisor and the guest OS is yours.
        - answer: Provider
          wrong: [Customer]
          note: A managed runtime includes the OS beneath it, which you cannot administer.
        - answer: Provider
          wrong: [Customer]
          note: A webmail subscriber never sees the servers, let alone patches them.
    - label: Fix an XSS flaw in the application's code
      cells:
        - answer: Customer
          wrong: [Provider]
          note: The inventory application is your own software on a machine that you administer.
        - answer: Customer
          wrong: [Provider]
          note: The platform runs whatever booking code you deploy, flaws included.
        - answer: Provider
          wrong: [Customer]
          note: The webmail code belongs to the vendor, so you can report the flaw but cannot repair it.
    - label: Remove a departed employee's access
      cells:
        - answer: Customer
          wrong: [Provider]
          note: Accounts inside your VMs and your application are invisible to the hosting provider.
        - answer: Customer
          wrong: [Provider]
          note: The platform supplies access controls, but you decide who holds which role.
        - answer: Customer
          wrong: [Provider]
          note: Even with SaaS, only you know that someone has left and should lose the mailbox.
  explanation: From IaaS to PaaS to SaaS, the provider takes over more of the stack, first the operating system and then the application. The physical facility and hardware are the provider's in all three. Deciding who may reach your data stays with you in all three.
  source: NIST SP 800-145, "Service Models"

- id: x-review-iac-template
  title: Review a cloud template
  objective: "3.1"
  type: select
  prompt: A teammate asks you to review this IaC template before it is merged into the shared repository. It builds a public storefront, a database that only the storefront uses, and storage for customers' invoices. Which lines must change? Choose three.
  exhibit: |
    01 web_server:
    02   allow_in: tcp/443 from 0.0.0.0/0
    03   allow_admin: tcp/22 from jump_server
    04   payment_key: vault_lookup("payment-key")
    05 database:
    06   allow_in: tcp/5432 from 0.0.0.0/0
    07   admin_password: "Tr7!vq92-Lm4x#Ze"
    08   encrypt_at_rest: true
    09 invoice_storage:
    10   anonymous_read: true
    11   keep_versions: true
  options:
    - text: Line 02, the web server's inbound rule
      note: A public storefront has to accept HTTPS from every address.
    - text: Line 03, the web server's administration rule
      note: SSH is already limited to the jump server, which is how administrators should arrive.
    - text: Line 04, the payment key
      note: The template holds only the secret's name, and the value is fetched from a vault at deployment.
    - text: Line 06, the database's inbound rule
      correct: true
      note: The rule admits any address when the web server is the database's only client.
    - text: Line 07, the database password
      correct: true
      note: However strong it is, a password in a template can be read by everyone with the repository or its history.
    - text: Line 10, the storage read setting
      correct: true
      note: Anonymous read would hand customers' invoices to anyone who finds the address.
    - text: Line 11, the storage version setting
      note: Keeping earlier versions helps recovery after an invoice is deleted or overwritten.
  explanation: "A template repeats its mistakes in every environment built from it, so review is the cheapest place to catch them. Judge each line by the resource's purpose: open to the world is right for a storefront's HTTPS port and wrong for a database or private storage. Secrets belong in a vault, referenced by name."

- id: x-configure-site-vpn
  title: Configure a site-to-site VPN
  objective: "3.2"
  type: table
  prompt: Configure the branch gateway's end of an IPsec VPN to headquarters. Packets between the two LANs must be encrypted whole, including their original IP headers. Use the strongest cipher and Diffie-Hellman group that both gateways support.
  exhibit: |
    HEADQUARTERS
      Public address  203.0.113.1
      LAN             192.0.2.0/24
                      (gateway 192.0.2.1)
      Ciphers         3DES, AES-128, AES-256
      DH groups       2, 5, 14
    BRANCH
      Public address  203.0.113.130
      LAN             198.51.100.0/24
      Ciphers         DES, 3DES, AES-128, AES-256
      DH groups       2, 5, 14, 20
  columns: [Branch setting]
  rows:
    - label: Peer address
      cells:
        - answer: 203.0.113.1
          wrong: [203.0.113.130, 192.0.2.1, 198.51.100.1]
          note: The peer is the far gateway's public address, since its LAN address is unreachable until the tunnel is up.
    - label: Remote network
      cells:
        - answer: 192.0.2.0/24
          wrong: [198.51.100.0/24, 203.0.113.0/24]
          note: Seen from the branch, the remote network is the headquarters LAN.
    - label: Protocol and mode
      cells:
        - answer: ESP in tunnel mode
          wrong: [ESP in transport mode, AH in tunnel mode, AH in transport mode]
          note: AH encrypts nothing, and transport mode leaves the original IP header readable.
    - label: Cipher
      cells:
        - answer: AES-256
          wrong: [DES, 3DES, AES-128]
          note: Both gateways list AES-256, which has a longer key than AES-128, while DES and 3DES are obsolete.
    - label: Diffie-Hellman group
      cells:
        - answer: Group 14 (2,048-bit)
          wrong: ["Group 2 (1,024-bit)", "Group 5 (1,536-bit)", Group 20 (384-bit curve)]
          note: Group 20 is stronger but headquarters lacks it, and groups 2 and 5 are too small to be safe.
  explanation: The two ends of a site-to-site VPN mirror each other's addresses and must agree on every algorithm. Each names the other's public address as its peer and the other's LAN as its remote network. ESP supplies the encryption, and tunnel mode wraps the whole original packet inside a new one.
  source: NIST SP 800-77 Rev. 1, sections 4.1.1 and 7.2.3

- id: x-place-network-appliances
  title: Place the network appliances
  objective: "3.2"
  type: match
  prompt: A network diagram for an online store has five empty positions. Assign the appliance whose main purpose fits each position. One appliance is left over.
  categories: [Forward proxy, Jump server, Load balancer, NIDS, VPN concentrator, WAF]
  entries:
    - text: In front of the store, reading each form field and cookie and rejecting requests that carry injection strings.
      category: WAF
      note: Judging fields and cookies takes a Layer 7 filter that understands web requests.
    - text: In front of four identical web servers, sending each visitor to one that passes its health check.
      category: Load balancer
      note: Spreading visitors over healthy servers keeps the store up when one of the four fails.
    - text: At the edge of the database zone, as the one host that administrators sign in to before opening SSH sessions onward.
      category: Jump server
      note: One hardened entry host lets the databases refuse administration from everywhere else.
    - text: Between the office LAN and the internet, fetching web pages for staff and refusing banned categories.
      category: Forward proxy
      note: It acts for internal clients on their way out, so it can filter and log their browsing.
    - text: On a mirror port of the core switch, comparing copies of packets with attack signatures.
      category: NIDS
      note: A sensor that receives only copies can raise alerts without touching the live traffic.
  explanation: Place an appliance by whose traffic it handles and in which direction. WAFs and load balancers face inbound visitors, a forward proxy serves outbound staff, a jump server funnels administrators, and a NIDS watches from the side. A VPN concentrator terminates encrypted tunnels from remote users or sites, which no position here calls for.

- id: x-choose-sensor-modes
  title: Deploy intrusion sensors
  objective: "3.2"
  type: match
  prompt: You are adding an intrusion sensor to each of six network links. Assign the deployment that meets the link owner's requirement.
  categories: ["Inline, fail-closed", "Inline, fail-open", Passive tap]
  entries:
    - text: "Card vault: no packet may ever enter uninspected, even if that means an outage."
      category: Inline, fail-closed
      note: The vault's owner prefers downtime to exposure, so a dead sensor must stop the link.
    - text: "Storefront: drop known exploits, but a sensor crash must never stop customers from ordering."
      category: Inline, fail-open
      note: Dropping exploits needs the sensor in the path, and a bypass keeps orders moving if it crashes.
    - text: "Turbine controllers: report odd commands, but never delay or drop a packet, even by mistake."
      category: Passive tap
      note: Any inline device adds delay and can act on a false positive, so the sensor must work from a copy.
    - text: "Emergency dispatch: block attacks when possible, and keep calls flowing if the sensor loses power."
      category: Inline, fail-open
      note: Dispatch wants prevention, but it ranks the availability of calls above inspection.
    - text: "Malware lab: stop worms from getting out, and cut the lab off whenever they cannot be stopped."
      category: Inline, fail-closed
      note: A bypass would release the lab's worms at the very moment that nothing was watching.
    - text: "Core trunk: try new signatures on real traffic for a month, with no traffic passing through the sensor."
      category: Passive tap
      note: A copy of the trunk's traffic shows what the signatures would match, at no risk to users.
  explanation: Ask two questions. If the sensor must block, it has to be inline, and if it must never affect traffic, it gets a copy from a tap. For an inline sensor, then ask which is worse when it fails. Fail-open keeps the link available without inspection, and fail-closed keeps it protected by stopping it.
  source: NIST SP 800-94, section 4.2.2

- id: x-port-authentication-flow
  title: Follow an 802.1X connection
  objective: "3.2"
  type: order
  prompt: A company laptop is plugged into a switch port that enforces 802.1X with EAP-TLS. There is no guest network. Put the events in order.
  steps:
    - text: The link comes up, with the port blocking ordinary traffic.
      note: A controlled port starts out unauthorized and accepts only authentication frames.
    - text: The supplicant gives its identity to the authenticator.
      note: The laptop answers the switch's identity request directly over the link, with no IP address yet.
    - text: The authenticator sends its opening Access-Request to the RADIUS server.
      note: The switch cannot judge the identity itself, so it wraps the EAP message in RADIUS and relays it.
    - text: The laptop and the RADIUS server verify each other's certificates.
      note: The server starts the EAP-TLS exchange once it has been told who is asking.
    - text: The switch receives an Access-Accept and opens the port.
      note: The server sends its approval only when the certificate exchange has succeeded.
    - text: The laptop obtains an IP address by DHCP.
      note: DHCP is ordinary traffic, so it gets through only after the port is authorized.
  explanation: In 802.1X the laptop is the supplicant, the switch is the authenticator and RADIUS is the authentication server. The switch only relays EAP messages and enforces the result. All of this happens before the laptop has an IP address, so a rejected device never joins the network.

- id: x-protect-clinic-data
  title: Protect a clinic's data
  objective: "3.3"
  type: match
  prompt: A clinic's privacy review lists six requirements. Assign the method that most directly meets each one.
  categories: [Encryption, Geographic restriction, Hashing, Masking, Permission restriction, Tokenization]
  entries:
    - text: Backup drives travel by courier. A thief must learn nothing from one, yet the clinic must be able to restore every byte.
      category: Encryption
      note: Ciphertext is useless on a stolen drive and fully reversible for whoever holds the key.
    - text: The archive must keep a short fingerprint of each X-ray file, so that any later alteration shows.
      category: Hashing
      note: A digest recomputed later will differ if even one bit of the image has changed.
    - text: The reception screen must show a Social Security number as ***-**-4417 while the stored value stays whole.
      category: Masking
      note: Only the display changes, leaving enough digits for reception to confirm who a patient is.
    - text: Orders to an outside lab must carry a random code in place of the patient number. Only the clinic's lookup table links the two.
      category: Tokenization
      note: Nothing can be computed from a random code, yet the clinic can look it up to file the lab's result.
    - text: Even a doctor with valid credentials must be refused when connecting from outside the country.
      category: Geographic restriction
      note: The deciding fact is where the request comes from, whoever is making it.
    - text: Therapists and nurses use the same records system in the same building, but only therapists may open counseling notes.
      category: Permission restriction
      note: Both groups are legitimate users in one place, so the line has to be drawn by role.
  explanation: "Four of these methods change how the data appears: encryption is reversible with a key, tokenization is reversible through a vault, hashing is one-way, and masking hides part of a value from view. The other two leave the data alone and limit who may reach it or from where."

- id: x-plan-backups-and-sites
  title: Plan backups and recovery sites
  objective: "3.4"
  type: table
  prompt: Plan for the total loss of the main data center. For each system, choose the cheapest offsite copy and the cheapest recovery site that still meet its targets. A copy costs more the more often it is made, and a site costs more the readier it is. New hardware takes a month to arrive, and restoring onto waiting hardware takes a day.
  exhibit: |
    SYSTEM     RPO      RTO
    Payments   zero     15 minutes
    Warehouse  4 hours  3 days
    Archive    2 days   8 weeks
  columns: [Offsite copy, Recovery site]
  rows:
    - label: Payments
      cells:
        - answer: Synchronous replication
          wrong: [Hourly snapshot, Nightly backup, Weekly backup]
          note: Losing nothing requires every write to reach the second site before it is confirmed.
        - answer: Hot site
          wrong: [Warm site, Cold site]
          note: Only systems that are already running with current data can take over in 15 minutes.
    - label: Warehouse
      cells:
        - answer: Hourly snapshot
          wrong: [Synchronous replication, Nightly backup, Weekly backup]
          note: An hour of lost work is within the four allowed, whereas a nightly copy could lose 24.
        - answer: Warm site
          wrong: [Hot site, Cold site]
          note: Three days is enough to load data onto waiting hardware, but not to buy and install that hardware.
    - label: Archive
      cells:
        - answer: Nightly backup
          wrong: [Synchronous replication, Hourly snapshot, Weekly backup]
          note: A nightly copy loses one day at most, and a weekly one could lose seven against a limit of two.
        - answer: Cold site
          wrong: [Hot site, Warm site]
          note: Eight weeks leaves time to equip an empty room, so paying for idle servers is unnecessary.
  explanation: The RPO limits how much data may be lost, so it sets how often you copy. The RTO limits how long the system may be down, so it sets how ready the other site must be. A hot site is running, a warm site has equipment that still needs data, and a cold site has only space and utilities.
  source: NIST SP 800-34 Rev. 1, section 3.2.1

- id: x-restore-database
  title: Restore a failed database
  objective: "3.4"
  type: order
  prompt: A database server was destroyed on Thursday at 09:10, and an empty replacement is ready. Using this week's backup catalog, put the steps in the order that recovers the most recent data.
  exhibit: |
    SET  TYPE             TAKEN
    K    transaction log  Thursday  08:00
    M    full             Sunday    01:00
    P    differential     Thursday  01:00
    R    transaction log  Thursday  04:00
    T    differential     Wednesday 01:00
  steps:
    - text: Restore set M.
      note: The full backup is the base, and every other set records only changes made after it.
    - text: Restore set P.
      note: Thursday's differential holds everything changed since Sunday, which makes Wednesday's unnecessary.
    - text: Restore set R.
      note: The 04:00 log carries the database forward from where the differential left it.
    - text: Restore set K.
      note: Logs replay in sequence, and the 08:00 log begins where the 04:00 log ends.
    - text: Bring the database online for users.
      note: New writes must wait until the replay is over, because no further log can be applied after them.
  explanation: Restore the last full backup, then only the newest differential, then each later transaction log from oldest to newest. Differentials are cumulative, so set T is skipped, whereas logs and incremental backups form a chain that needs every link. The 70 minutes of work after 08:00 are lost.

- id: x-find-single-failure-points
  title: Find the single points of failure
  objective: "3.4"
  type: select
  prompt: An ordering site must keep serving its peak load, with no manual work, when any one component fails. Every order passes through all of the tiers in this inventory. Which tiers fall short? Choose three.
  exhibit: |
    Internet 2 ISPs, separate routes, auto failover;
             either can carry the peak
    Firewall 2 units, active/passive, auto failover;
             either can carry the peak
    Balancer 1 unit with 2 power supplies
    Web      3 servers, each can carry 50% of peak
    App      2 servers, each can carry 60% of peak
    Database 2 full-size nodes, clustered,
             auto failover
    Storage  4 disks in RAID 0, shared by both nodes
    Power    2 full-size feeds,
             each with its own UPS
  options:
    - text: Internet
      note: The two providers share no route, and either one takes the whole load automatically.
    - text: Firewall
      note: A passive unit counts as redundancy when it takes over by itself at full capacity.
    - text: Balancer
      correct: true
      note: A second power supply covers one kind of fault, but any other failure of the lone unit stops all orders.
    - text: Web
      note: Losing one of the three leaves two servers, which together carry exactly the peak.
    - text: App
      correct: true
      note: There are two servers, but the survivor could carry only 60% of the peak.
    - text: Storage
      correct: true
      note: RAID 0 stripes data with no mirror or parity, so one dead disk destroys the whole volume.
    - text: Power
      note: Each feed can run the site alone and has its own UPS.
  explanation: Counting components is not enough. Remove one from each tier in turn, and ask whether what remains takes over automatically and can carry the full load. A lone device, a pair with too little spare capacity and a striped array with no redundancy all fail that test.
